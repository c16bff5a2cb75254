import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bankDate } from '../../../rules/calendar.js'
import { bodyOf, verdict } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { MEMBER } from '../../modes/sandbox/examples/people.js'

const sandbox = await startTestSandbox()

test('the example member is in week 7 of 16, with 100.00 in arrears and 8 of 12 paid', async () => {
	const member = await sandbox.signIn(MEMBER)
	const accounts = await member.list('/accounts')
	assert.deepEqual(
		accounts.map(account => account.type),
		['savings', 'credit', 'insurance'],
	)
	const loan = bodyOf(await member.get(`/loans/${accounts[1].id}`))
	assert.deepEqual(
		[
			loan.periodNumber,
			loan.installments.length,
			loan.arrearsCents,
			loan.nextDueCents,
			loan.group.paidCount,
			loan.group.memberCount,
		],
		[7, 16, 100_00, 300_00, 8, 12],
	)
})

test('movements come 30 at a time, newest first, with none repeated or missed', async () => {
	const customer = await sandbox.customer()
	await Promise.all(Array.from({ length: 64 }, () => customer.pay({ amountCents: 1_00 })))
	const pages = []
	for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) {
		pages.push(
			bodyOf(
				await customer.get(`/accounts/${customer.savings.id}/movements?${cursor && `cursor=${cursor}`}`),
			),
		)
	}
	const all = pages.flatMap(page => page.items)
	assert.deepEqual(
		pages.map(page => page.items.length),
		[30, 30, 5],
	)
	assert.equal(new Set(all.map(movement => movement.id)).size, 65)
	assert.equal(all.at(-1).kind, 'opening_balance')
})

test('movements are filtered by direction and by inclusive dates', async () => {
	const customer = await sandbox.customer()
	const tomorrow = bankDate(await sandbox.advanceClock(24 * 3600))
	await customer.pay()
	const amounts = async query =>
		(await customer.list(`/accounts/${customer.savings.id}/movements?${query}`)).map(
			movement => movement.amountCents,
		)
	assert.deepEqual(await amounts('direction=in'), [1000_00])
	assert.deepEqual(await amounts(`from=${tomorrow}&to=${tomorrow}`), [-100_00])
	assert.deepEqual(await amounts(`from=${tomorrow}&direction=in`), [])
})

test('a bad cursor, limit or date is refused', async () => {
	const customer = await sandbox.customer()
	for (const query of [
		'cursor=x',
		'limit=0',
		'limit=101',
		'from=2027-02-30',
		'to=0000-01-01',
		'from=2027-02-02&to=2027-02-01',
	]) {
		assert.equal(
			verdict(await customer.get(`/accounts/${customer.savings.id}/movements?${query}`)),
			'400 invalid_request',
			query,
		)
	}
})

test('a query field that is left blank counts as absent', async () => {
	const customer = await sandbox.customer()
	assert.equal(
		(await customer.list(`/accounts/${customer.savings.id}/movements?cursor&limit=30&from=&to&direction`))
			.length,
		1,
	)
})
