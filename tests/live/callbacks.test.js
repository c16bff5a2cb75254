import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bodyOf, verdict } from '../support/client.js'
import { startDeployment } from './deployment.js'

const TAP = { kind: 'callback', channel: 'app' }

test('callbacks on two processes', async t => {
	const deployment = await startDeployment(t)
	const servers = await Promise.all([deployment.serve(), deployment.serve()])
	const text = async ({ url }, from) => {
		const answer = await fetch(
			`${url}/sms/inbound?id=${crypto.randomUUID()}&from=${from}&charset=UTF-8&text=AYUDA`,
			{
				headers: { authorization: `Basic ${btoa(`kannel:${deployment.env.KANNEL_INBOUND_SECRET}`)}` },
			},
		)
		return answer.text()
	}

	await t.test('taps and texts that race leave one request, with every text', async () => {
		const customer = await deployment.customer()
		await Promise.all(
			[...servers, ...servers, ...servers].flatMap(server => [
				customer.via(server.url).post('/support-requests', TAP).then(bodyOf),
				text(server, customer.phone),
			]),
		)
		const [{ id }, ...others] = await customer.via(servers[0].url).list('/support-requests')
		assert.deepEqual(others, [])
		const texts = await deployment.db
			.selectFrom('supportTexts')
			.selectAll()
			.where('requestId', '=', id)
			.execute()
		assert.equal(texts.length, 6)
	})

	await t.test('she gets help while a stuck payment holds her row', async () => {
		const customer = await deployment.customer()
		await deployment.db.transaction().execute(async stuck => {
			await stuck
				.selectFrom('customers')
				.select('id')
				.where('phone', '=', customer.phone)
				.forNoKeyUpdate()
				.execute()
			assert.equal(verdict(await customer.via(servers[0].url).post('/support-requests', TAP)), '201')
			assert.equal(await text(servers[1], customer.phone), 'stored')
		})
	})
})
