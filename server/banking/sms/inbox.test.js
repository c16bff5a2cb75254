import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { sql } from 'kysely'
import { bodyOf, eventually, randomPhone } from '../../../tests/support/client.js'
import { advanceToMorning } from '../../../tests/support/desk.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { buildApp } from '../../api/app.js'
import { inboundSmsRoutes } from '../../api/gateways/inboundSms.js'
import { replyFor } from './reply.js'
import { MOST_UNIDENTIFIED } from './senders.js'

const sandbox = await startTestSandbox()
const { context } = sandbox

const send = async (from, text = 'AYUDA', id = crypto.randomUUID()) =>
	bodyOf(await sandbox.post('/sandbox/sms', { id, from, text }))
const repliesTo = async phone => {
	await context.background.idle()
	return (await sandbox.texts(phone)).map(({ text }) => text).filter(text => !/\d{6}/.test(text))
}
const allRequests = () => context.db.selectFrom('supportRequests').selectAll().execute()
const requestsFrom = async phone => (await allRequests()).filter(row => row.unidentifiedPhone === phone)
const cancelOpen = async customer => {
	const [{ id }] = await customer.list('/support-requests')
	bodyOf(await customer.post(`/support-requests/${id}/cancel`))
}

test('a later text adds to her words, and erases none', async () => {
	const from = randomPhone()
	for (const text of ['AYUDA me robaron', 'ayuda por favor', 'ayuda por favor', 'AYUDA'])
		await send(from, text)
	assert.equal((await requestsFrom(from))[0].message, 'AYUDA me robaron\nayuda por favor')
})

test('her text opens a callback, and the reply has its reference and its due time in Mexico City', async () => {
	const customer = await sandbox.customer()
	await send(`+52 1 ${customer.phone}`, '¡Ayúda!')
	const [request] = await customer.list('/support-requests')
	assert.deepEqual([request.status, request.channel], ['open', 'sms'])

	const time = new Date(request.dueBy).toLocaleTimeString('en-GB', { timeZone: 'America/Mexico_City' })
	const [reply] = await repliesTo(customer.phone)
	assert.ok(
		reply.includes(`Folio ${request.reference}. Te llamaremos antes de las ${time.slice(0, 5)}`),
		reply,
	)
})

test('texts join the request that the app opened, and get one reply between them', async () => {
	const customer = await sandbox.customer()
	const request = bodyOf(await customer.post('/support-requests', { kind: 'callback', channel: 'sms' }))
	for (const text of ['help', 'AYUDA', 'ayuda ya']) await send(customer.phone, text)
	assert.deepEqual(await customer.list('/support-requests'), [request])
	assert.deepEqual(
		(await repliesTo(customer.phone)).map(text => text.includes(`Ref ${request.reference}`)),
		[true],
	)
})

test('a text that is delivered again does nothing, even after its request was closed', async () => {
	const customer = await sandbox.customer()
	await send(customer.phone, 'AYUDA', 'twice')
	await cancelOpen(customer)
	await send(`+521${customer.phone}`, 'AYUDA', 'twice')
	assert.equal((await customer.list('/support-requests')).length, 1)
	assert.equal((await repliesTo(customer.phone)).length, 1)
})

test('a number gets three replies a day, and its callback all the same', async () => {
	await advanceToMorning(sandbox)
	const customer = await sandbox.customer()
	const askAndCancel = () => send(customer.phone).then(() => cancelOpen(customer))
	for (let round = 0; round < 5; round++) await askAndCancel()
	assert.equal((await customer.list('/support-requests')).length, 5)
	assert.equal((await repliesTo(customer.phone)).length, 3)

	await sandbox.advanceClock(24 * 3600)
	await askAndCancel()
	assert.equal((await repliesTo(customer.phone)).length, 4)
})

test('an unknown number gets one callback, however many texts come at once', async () => {
	const phone = randomPhone()
	await Promise.all(Array.from({ length: 20 }, () => send(`+52${phone}`)))
	assert.equal((await requestsFrom(phone)).length, 1)
	assert.equal((await repliesTo(phone)).length, 1)
})

test('a foreign number gets a callback and no reply, and is never read as a customer', async () => {
	const customer = await sandbox.customer()
	const before = (await sandbox.get('/sandbox/sms')).body
	for (const prefix of ['+1', '1', '001']) await send(prefix + customer.phone)
	await context.background.idle()
	assert.equal((await requestsFrom(`+1${customer.phone}`)).length, 1)
	assert.deepEqual(await customer.list('/support-requests'), [])
	assert.deepEqual((await sandbox.get('/sandbox/sms')).body, before)
})

test('other texts, an echo of our reply, and senders that cannot be called create nothing', async () => {
	const phone = randomPhone()
	await send(phone)
	const [ourReply] = await repliesTo(phone)
	const before = await allRequests()
	for (const text of ['', ' ', 'gracias', '\0', 'x'.repeat(40_000), ourReply]) await send(randomPhone(), text)
	for (const from of ['', 'TELCEL', '55010', '+52123', '\0', '9'.repeat(100)]) await send(from)
	assert.deepEqual(await allRequests(), before)
})

test('her words are kept for the desk, cut short and without what may be a PIN', async () => {
	const kept = async text => {
		const phone = randomPhone()
		await send(phone, text)
		return (await requestsFrom(phone))[0].message
	}
	assert.equal(await kept('¡AYUDA!'), null)
	assert.equal(
		await kept('ayuda nip 48 29 15, tarjeta 4111 1111 1111 1111'),
		'ayuda nip ••••••, tarjeta ••••••',
	)
	assert.equal(await kept('ayuda\0 mi NIP 482915\nes de 5512345678'), 'ayuda mi NIP •••••• es de 5512345678')
	assert.equal([...(await kept(`ayuda ya ${'🙏'.repeat(9000)}`))].length, 320)
})

test('every reply fits one segment, and a late one does not promise a time that has passed', () => {
	const request = { status: 'open', reference: 'KR-4821', dueBy: new Date('2027-01-06T17:12:00Z') }
	for (const language of ['es', 'en']) {
		const [onTime, late] = [0, 1].map(ms =>
			replyFor(request, { bankName: 'B'.repeat(80), language, now: +request.dueBy + ms }),
		)
		for (const reply of [onTime, late]) assert.match(reply, /^(?=.*KR-4821.*11:12)[\w .,:;()-]{1,160}$/)
		assert.match(late, /perdon|sorry/)
	}
})

test('a reply is sent after an outage of the gateway', async t => {
	const phone = randomPhone()
	const outage = t.mock.method(context.smsGateway, 'send', () => Promise.reject(new Error('Gateway down')))
	await send(phone)
	assert.deepEqual(await repliesTo(phone), [])
	outage.mock.restore()
	await sandbox.advanceClock(20 * 60)
	assert.equal((await eventually(async () => (await repliesTo(phone)).join())).match(/Folio/g).length, 1)
})

test('unknown numbers cannot flood the desk, or keep a customer out', async () => {
	const count = async isForeign =>
		(await allRequests()).filter(row => row.unidentifiedPhone?.startsWith('+') === isForeign).length
	for (let at = 0; at <= MOST_UNIDENTIFIED.foreign; at++) await send(`+44770090${1000 + at}`)
	assert.equal(await count(true), MOST_UNIDENTIFIED.foreign)
	for (let at = 0; at <= MOST_UNIDENTIFIED.mexican; at++) await send(`222555${1000 + at}`)
	assert.equal(await count(false), MOST_UNIDENTIFIED.mexican)

	const customer = await sandbox.customer()
	await send(customer.phone)
	assert.equal((await customer.list('/support-requests')).length, 1)
})

const SECRET = 'example:inbound-secret'
const gatewayApp = (await buildApp(context)).register(inboundSmsRoutes, { context, secret: SECRET })
after(() => gatewayApp.close())

const deliver = async (phone, { secret = SECRET, payload = 'AYUDA', type = 'text/plain', id = 'a' } = {}) => {
	const authorization = secret && `Basic ${btoa(`kannel:${secret}`)}`
	const headers = { 'content-type': type, authorization }
	const query = { id, from: `+521${phone}` }
	return (await gatewayApp.inject({ method: 'POST', url: '/sms/inbound', query, headers, payload }))
		.statusCode
}

test("the gateway's route needs the secret, and reads an empty or UTF-16 text", async () => {
	const customer = await sandbox.customer()
	for (const secret of ['', 'example']) assert.equal(await deliver(customer.phone, { secret }), 401)
	assert.equal(await deliver(customer.phone, { id: '' }), 400)
	assert.equal(await deliver(customer.phone, { payload: '' }), 202)
	assert.deepEqual(await customer.list('/support-requests'), [])

	const payload = Buffer.from('Ayúda', 'utf16le').swap16()
	assert.equal(await deliver(customer.phone, { payload, type: 'text/plain; charset="UTF-16BE"' }), 202)
	assert.equal((await customer.list('/support-requests')).length, 1)
})

test('a text that cannot be stored gets a 5xx, and counts when it is delivered again', async () => {
	const customer = await sandbox.customer()
	await sql`alter table outgoing_texts add constraint outage check (false) not valid`.execute(context.db)
	assert.equal(await deliver(customer.phone), 500)
	await sql`alter table outgoing_texts drop constraint outage`.execute(context.db)
	assert.deepEqual(await customer.list('/support-requests'), [])

	assert.equal(await deliver(customer.phone), 202)
	assert.equal((await repliesTo(customer.phone)).length, 1)
	assert.ok(!sandbox.logLines.join().includes('inbound-secret'))
})
