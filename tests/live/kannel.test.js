import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { sql } from 'kysely'
import { buildApp } from '../../server/api/app.js'
import { inboundSmsRoutes } from '../../server/api/gateways/inboundSms.js'
import { enrolCustomer } from '../../server/banking/customers/enrol.js'
import { withBooks } from '../../server/ledger/books.js'
import { createContext, startSweeps } from '../../server/modes/context.js'
import { createKannelGateway } from '../../server/platform/connectors/kannel.js'
import { migrate } from '../../server/platform/db/migrate.js'
import { createLog } from '../../server/platform/log.js'
import { bodyOf, eventually, httpClient, PIN, randomPhone } from '../support/client.js'
import { openTestDatabase } from '../support/database.js'
import { freePort } from './freePort.js'
import { startKannel } from './kannelFixture.js'

const log = createLog('silent')
const db = await openTestDatabase(log)
await migrate(db, 'live')

const port = await freePort()
const url = `http://127.0.0.1:${port}`
const kannel = await startKannel({ bankUrl: url })
const context = createContext({
	db,
	log,
	clock: { now: () => new Date() },
	config: { bankCode: '998', bankName: 'Microcrédito', pinPepper: 'example-pepper' },
	smsGateway: createKannelGateway(kannel.gateway),
})
startSweeps(context)

let app
const startServer = async () => {
	app = await buildApp(context, { forceCloseConnections: true })
	await app.register(inboundSmsRoutes, { context, secret: kannel.secret }).listen({ host: '127.0.0.1', port })
}
await startServer()

after(async () => {
	await Promise.all([kannel.stop(), app.close(), context.background.stop()])
	await db.destroy()
})

const soon = read => eventually(read, 60)
const firstTextTo = phone => soon(() => kannel.texts(phone).at(-1))
const requestsFrom = phone =>
	db.selectFrom('supportRequests').selectAll().where('unidentifiedPhone', '=', phone).execute()

/** Texts from a new number, while `outage` lasts until Kannel has had to try again. */
const textDuring = async outage => {
	const [phone, failures] = [randomPhone(), kannel.failedDeliveries()]
	await outage.begin()
	kannel.text(`+521${phone}`, 'AYUDA')
	await soon(() => kannel.failedDeliveries() > failures)
	assert.deepEqual(await requestsFrom(phone), [])
	await outage.end()

	const reply = await firstTextTo(phone)
	const requests = await requestsFrom(phone)
	assert.deepEqual(
		requests.map(({ reference }) => reply.text.includes(reference)),
		[true],
	)
}

test('she signs in with a code sent through Kannel, texts from +521, and gets her reference', async () => {
	const phone = randomPhone()
	await withBooks(context, books => enrolCustomer(context, books, { name: 'Rosa Prueba', phone, pin: PIN }))
	const { challengeId } = bodyOf(await httpClient(url).post('/auth/code', { identifier: phone }))
	const [code] = /\d{6}/.exec((await firstTextTo(phone)).text)
	const { token } = bodyOf(await httpClient(url).post('/auth/verify', { challengeId, code, pin: PIN }))

	kannel.text(`+521${phone}`, 'Ayuda por favor')
	const [reply] = await soon(() => kannel.texts(phone).length === 2 && kannel.texts(phone))
	const [request] = bodyOf(await httpClient(url, token).get('/support-requests')).items
	assert.deepEqual([request.status, request.channel], ['open', 'sms'])
	assert.deepEqual([reply.from, reply.to], [kannel.gateway.shortCode, `+52${phone}`])
	assert.match(reply.text, new RegExp(`^Microcredito: Folio ${request.reference}\\..* codigo\\.$`))
})

test('accents and emoji, which travel as UTF-16, reach the desk as she wrote them', async () => {
	const phone = randomPhone()
	kannel.text(`52${phone}`, '¡Ayúda! Perdí mi teléfono 🙏')
	await firstTextTo(phone)
	assert.equal((await requestsFrom(phone))[0].message, '¡Ayúda! Perdí mi teléfono 🙏')
})

test('a text that comes while the server is down opens its request once the server is back', () =>
	textDuring({ begin: () => app.close(), end: startServer }))

test('a text that the database cannot store is delivered again', () =>
	textDuring({
		begin: () => sql`alter table incoming_texts add constraint outage check (false) not valid`.execute(db),
		end: () => sql`alter table incoming_texts drop constraint outage`.execute(db),
	}))

test('Kannel answers nobody by itself', async () => {
	const [chatty, asking] = [randomPhone(), randomPhone()]
	const before = kannel.texts().length
	kannel.text(`+52${chatty}`, 'gracias')
	kannel.text('PROMO', 'AYUDA')
	kannel.text(`+52${asking}`, 'HELP')
	await firstTextTo(asking)
	assert.equal(kannel.texts().length, before + 1)
})

test('a reply waits out an outage of the gateway', async () => {
	const phone = randomPhone()
	await kannel.stopSmsbox()
	const delivered = await fetch(`${url}/sms/inbound?id=before-the-outage&from=${phone}`, {
		method: 'POST',
		headers: { authorization: `Basic ${btoa(`kannel:${kannel.secret}`)}` },
		body: 'AYUDA',
	})
	assert.equal(delivered.status, 202)
	await context.background.idle()
	await kannel.startSmsbox()
	assert.ok((await firstTextTo(phone)).text.includes((await requestsFrom(phone))[0].reference))
})

test('a wrong sendsms password is a failure that does not name the password', async () => {
	const gateway = createKannelGateway({ ...kannel.gateway, password: 'not-the-password' })
	await assert.rejects(gateway.send({ phone: randomPhone(), body: 'Hola' }), {
		message: 'Kannel refused a text with status 403',
	})
})
