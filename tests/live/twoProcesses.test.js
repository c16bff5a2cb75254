import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'
import { bodyOf, eventually, verdict, WRONG_PIN } from '../support/client.js'
import { startDeployment } from './deployment.js'
import { startTraffic } from './traffic.js'

const startPair = async t => {
	const deployment = await startDeployment(t)
	const servers = await Promise.all([deployment.serve(), deployment.serve()])
	const customerOfBoth = async () => {
		const customer = await deployment.customer()
		return servers.map(({ url }) => customer.via(url))
	}
	return { deployment, servers, customerOfBoth }
}

const together = (times, clients, call) =>
	Promise.all(Array.from({ length: times }, (_, at) => call(clients[at % clients.length])))

test('two processes on one database', async t => {
	const { deployment, customerOfBoth } = await startPair(t)

	await t.test('copies of one key that race between them make one payment and one order', async () => {
		const clients = await customerOfBoth()
		const payee = await clients[0].addPayee()
		for (let round = 0; round < 20; round++) {
			const idempotencyKey = crypto.randomUUID()
			const payment = { type: 'transfer_interbank', payeeId: payee.id, amountCents: 10_00, idempotencyKey }
			const answers = await together(6, clients, client => client.pay(payment))
			assert.deepEqual(answers.map(verdict).sort(), ['200', '200', '200', '200', '200', '201'])
			assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1)
		}
		await eventually(async () => (await clients[1].account()).balanceCents === 800_00)
		assert.equal(deployment.paymentSwitch.orders.size, 20)
	})

	await t.test('of two customers who pay one stated bill in the same instant, one is refused', async () => {
		const { db, paymentSwitch } = deployment
		const biller = {
			name: 'Luz',
			category: 'electricity',
			referenceRegex: '^[0-9]+$',
			amountMode: 'fixed_from_biller',
		}
		await db
			.insertInto('billers')
			.values({ id: 'luz', ...biller })
			.execute()
		paymentSwitch.bills.set('luz:77', 200_00)
		paymentSwitch.outcome = { status: 'pending' }
		// The first to decide is slow to commit, so the second decides meanwhile.
		await sql`create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.5); return new; end';
			create trigger dawdle before insert on operations for each row when (new.type = 'bill') execute function dawdle()`.execute(
			db,
		)

		const payers = [(await customerOfBoth())[0], (await customerOfBoth())[1]]
		const bill = { type: 'bill', billerId: 'luz', reference: '77', amountCents: 200_00 }
		const answers = await together(2, payers, payer => payer.pay(bill))
		paymentSwitch.outcome = { status: 'completed' }
		assert.deepEqual(answers.map(verdict).sort(), ['201', '422 bill_pending'])
	})

	await t.test('forty who pay one account through both are all paid in', async () => {
		const [shop] = await customerOfBoth()
		const payTenTimes = async at => {
			const payer = (await customerOfBoth())[at % 2]
			const payee = await payer.addPayee({ destination: shop.savings.interbankKey })
			for (let count = 0; count < 10; count++)
				bodyOf(await payer.pay({ type: 'transfer_internal', payeeId: payee.id, amountCents: 1_00 }))
		}
		await Promise.all(Array.from({ length: 40 }, (_, at) => payTenTimes(at)))
		assert.equal((await shop.account()).balanceCents, 1400_00)
	})

	await t.test('wrong PINs that race between them are counted one by one', async () => {
		const answers = await together(30, await customerOfBoth(), client =>
			client.post('/auth/unlock', { pin: WRONG_PIN }),
		)
		assert.deepEqual(answers.map(verdict).sort(), [
			...Array(4).fill('403 wrong_pin'),
			...Array(26).fill('423 locked'),
		])
	})

	await t.test('different keys that race cannot spend the same money', async () => {
		const clients = await customerOfBoth()
		const answers = await together(30, clients, client => client.pay())
		const expected = [...Array(10).fill('201'), ...Array(20).fill('422 insufficient_funds')]
		assert.deepEqual(answers.map(verdict).sort(), expected)
	})

	await t.test('when a void at one races its payment at the other, exactly one wins', async () => {
		const [one, other] = await customerOfBoth()
		for (let round = 0; round < 20; round++) {
			const idempotencyKey = crypto.randomUUID()
			const [paid, voided] = await Promise.all([
				one.pay({ idempotencyKey, amountCents: 1_00 }),
				other.post(`/operations/by-key/${idempotencyKey}/void`),
			])
			assert.equal(verdict(paid), bodyOf(voided).voided ? '409 key_voided' : '201')
		}
	})

	await t.test('callback requests that race open one callback, with one due time', async () => {
		const ask = client => client.post('/support-requests', { kind: 'callback', channel: 'app' })
		const answers = (await together(8, await customerOfBoth(), ask)).map(bodyOf)
		assert.equal(new Set(answers.map(({ id, dueBy }) => id + dueBy)).size, 1)
	})
})

test('when one is killed under load, the other finishes its payments and none is made twice', async t => {
	const { deployment, servers } = await startPair(t)
	const traffic = await startTraffic(deployment, servers)
	await traffic.afterMore(200)
	await servers[1].stop('SIGKILL')
	await traffic.afterMore(200)
	await traffic.finish()
	assert.ok(traffic.failures() > 0)
})
