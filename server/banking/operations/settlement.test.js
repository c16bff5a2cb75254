import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bodyOf, eventually, verdict } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { applyReport } from './settlement.js'

const sandbox = await startTestSandbox()

const transfer = async (answer, amountCents = 100_00) => {
	await sandbox.post('/sandbox/network', { answer })
	const customer = await sandbox.customer({ savingsCents: 100_000_00 })
	const payeeId = (await customer.addPayee()).id
	const operation = bodyOf(
		await customer.pay({ type: 'transfer_interbank', payeeId, amountCents, concept: '¡Piñata!' }),
	)
	return {
		customer,
		operation,
		report: async status => bodyOf(await sandbox.post(`/sandbox/operations/${operation.id}`, { status })),
		moved: async () => (await customer.movements()).slice(0, -1).map(movement => movement.amountCents),
	}
}

test('a pending operation is a hold with no movement, and completing posts one', async () => {
	const { customer, operation, report, moved } = await transfer('hold')
	assert.deepEqual([operation.status, operation.trackingKey], ['pending', null])
	const account = await customer.account()
	assert.deepEqual([account.availableCents, account.balanceCents, await moved()], [99_900_00, 100_000_00, []])

	await sandbox.advanceClock(7 * 24 * 3600)
	await Promise.all([report('completed'), report('completed')])
	assert.ok((await report('rejected')).trackingKey)
	assert.deepEqual(await moved(), [-100_00])
})

test('a rejection releases the hold and the daily limit, and says why', async () => {
	const { customer, operation, moved } = await transfer('reject', 50_000_00)
	assert.deepEqual([operation.status, operation.reason, await moved()], ['rejected', '01', []])
	assert.equal(verdict(await customer.pay({ amountCents: 50_000_00 })), '201')
})

test('pending counts toward the daily limit', async () => {
	const { customer } = await transfer('hold', 50_000_00)
	assert.equal(verdict(await customer.pay({ amountCents: 1 })), '422 daily_limit')
})

test('a return gives back every cent, once, even if it overtakes the completion', async () => {
	for (const answer of ['complete', 'hold']) {
		const { customer, report, moved } = await transfer(answer)
		await Promise.all([report('returned'), report('returned')])
		assert.equal((await report('completed')).status, 'returned')
		assert.deepEqual(await moved(), [100_00, -100_00])
		assert.equal((await customer.account()).availableCents, 100_000_00)
	}
})

test("returning yesterday's transfer does not widen today's limit", async () => {
	const { customer, report } = await transfer('complete')
	await sandbox.advanceClock(24 * 3600)
	await customer.pay({ amountCents: 50_000_00 })
	await report('returned')
	assert.equal(verdict(await customer.pay({ amountCents: 1 })), '422 daily_limit')
})

test('a server whose clock is still in yesterday counts toward the day that has begun', async t => {
	const customer = await sandbox.customer({ savingsCents: 100_000_00 })
	await customer.pay({ amountCents: 30_000_00 })
	const yesterday = new Date(sandbox.context.clock.now() - 24 * 3600_000)
	t.mock.method(sandbox.context.clock, 'now', () => yesterday)
	assert.equal(verdict(await customer.pay({ amountCents: 20_000_00 })), '201')
	assert.equal(verdict(await customer.pay({ amountCents: 1 })), '422 daily_limit')
})

test('a report that the books cannot follow is logged for a person to see, and a repeat is not', async () => {
	const { customer } = await transfer('complete')
	const airtime = { type: 'airtime', phone: customer.phone, carrier: 'azul' }
	const { id } = bodyOf(await customer.pay(airtime))
	const isLoggedAfter = async status => {
		await sandbox.post(`/sandbox/operations/${id}`, { status })
		return sandbox.logLines.some(line => line.includes(id) && line.includes('network contradicts itself'))
	}
	assert.deepEqual([await isLoggedAfter('completed'), await isLoggedAfter('returned')], [false, true])
})

test('an order that never reached the network stays pending, and is sent again as plain ASCII', async t => {
	const submit = t.mock.method(sandbox.context.network, 'submit')
	submit.mock.mockImplementationOnce(() => Promise.reject(new Error('no route')))
	const { customer, operation } = await transfer('complete')
	assert.equal(operation.status, 'pending')

	await sandbox.advanceClock(11)
	await eventually(
		async () => (await customer.get(`/operations/${operation.id}`)).body.status === 'completed',
	)
	assert.equal(submit.mock.calls.at(-1).arguments[0].concept, 'Pinata!')
})

test('reports that are settled together each see those before them, repeats included', async () => {
	const [first, second] = [await transfer('hold'), await transfer('hold', 50_00)]
	const reports = [
		[first, 'completed'],
		[second, 'rejected'],
		[first, 'completed'],
		[first, 'returned'],
	].map(([{ operation }, status]) => ({ id: operation.id, status }))
	const operations = await Promise.all(
		reports.map(({ id, status }) => applyReport(sandbox.context, id, { status })),
	)
	assert.deepEqual(
		operations.map(({ id, status }) => ({ id, status })),
		reports,
	)
	assert.deepEqual([(await first.moved()).sort(), await second.moved()], [[-100_00, 100_00], []])
})
