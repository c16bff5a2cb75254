import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bodyOf, eventually, verdict } from '../support/client.js'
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
