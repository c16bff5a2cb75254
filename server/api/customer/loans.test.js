import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import sumBy from 'lodash/sumBy.js'
import { addDays, bankDate } from '../../../rules/calendar.js'
import { periodInstallment } from '../../../rules/loans.js'
import { bodyOf } from '../../../tests/support/client.js'
import { coreClient } from '../../../tests/support/core.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'

const sandbox = await startTestSandbox()
const today = bankDate(await sandbox.advanceClock(0))
const loanOf = async member => bodyOf(await member.get(`/loans/${member.credit.id}`))

// Few dates, so that installments share them. Some are of 0.00, and some paid out of turn.
const installment = fc
	.record({
		weeks: fc.integer({ min: -2, max: 2 }),
		amountCents: fc.constantFrom(0, 100_00, 300_00),
		share: fc.constantFrom(0, 0.5, 1),
	})
	.map(({ weeks, amountCents, share }) => ({
		dueDate: addDays(today, 7 * weeks),
		amountCents,
		paidCents: amountCents * share,
	}))

test("a group's totals are the sum of what each member is told, whatever their schedules", async () => {
	const last = { dueDate: addDays(today, 21), amountCents: 300_00 }
	const loans = []
	for (const some of fc.sample(fc.array(installment, { maxLength: 6 }), { seed: 1, numRuns: 12 })) {
		const loan = { kind: 'group', groupName: 'Al azar', installments: [...some, last] }
		loans.push(await loanOf(await sandbox.customer({ loan })))
	}
	const toDate = ({ installments }) =>
		installments.filter(({ dueDate }) => dueDate <= periodInstallment(installments, today).dueDate)
	assert.deepEqual(loans.at(-1).group, {
		memberCount: 12,
		paidCount: loans.filter(({ dueNowCents }) => !dueNowCents).length,
		paidCents: sumBy(loans.flatMap(toDate), 'paidCents'),
		dueCents: sumBy(loans, 'dueNowCents'),
	})
})

test('a new schedule changes the totals, and a written-off loan reads as finished and leaves them', async () => {
	const loan = await sandbox.groupLoan()
	const [member, other] = [await sandbox.customer({ loan }), await sandbox.customer({ loan })]
	const change = async (action, body) =>
		bodyOf(
			await coreClient(sandbox.url).create(`/loans/${other.credit.id}/${action}`, {
				reason: 'Acuerdo',
				...body,
			}),
		)

	await change('reschedule', { installments: [{ dueDate: today, amountCents: 700_00 }] })
	assert.deepEqual((await loanOf(member)).group, {
		memberCount: 2,
		paidCount: 0,
		paidCents: 0,
		dueCents: 1100_00,
	})
	await change('write-off')
	const { standing, debtCents, group } = await loanOf(other)
	assert.deepEqual([standing, debtCents], ['written_off', 0])
	assert.deepEqual(group, { memberCount: 1, paidCount: 0, paidCents: 0, dueCents: 400_00 })
})
