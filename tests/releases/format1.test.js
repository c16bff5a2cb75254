// Opens what format 1 stored. `format1/known.json` has its secrets, the keyed calls that were made, and what
// its API answered.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { sql } from 'kysely'
import isObject from 'lodash/isObject.js'
import mapValues from 'lodash/mapValues.js'
import { orderFor } from '../../server/banking/operations/orders.js'
import { buildLive } from '../../server/modes/live/live.js'
import { readSettings } from '../../server/modes/live/settings.js'
import { EXAMPLE_CORE } from '../../server/modes/sandbox/examples/staff.js'
import { SANDBOX_CONFIG } from '../../server/modes/sandbox/sandbox.js'
import { openEmbedded } from '../../server/platform/db/embedded.js'
import { findById } from '../../server/platform/db/findById.js'
import { createLog } from '../../server/platform/log.js'
import { bodyOf, eventually, httpClient, PIN, verdict } from '../support/client.js'
import { openTestDatabase } from '../support/database.js'
import { startStandIns } from '../support/live.js'
import { startTestSandbox } from '../support/sandbox.js'
import { restoreFormat1 } from './restoreFormat1.js'

const known = JSON.parse(readFileSync(new URL('format1/known.json', import.meta.url), 'utf8'))

const restore = async db => {
	await restoreFormat1(db)
	// Back to that day, when its tokens and codes were still good.
	await db
		.updateTable('sandbox.state')
		.set({ clockOffsetMs: Date.parse(known.storedAt) - Date.now() })
		.execute()
}

const sandbox = await startTestSandbox({ prepare: restore })
const customer = sandbox.withToken(known.customer, known.customer.token)
const callers = { customer, core: httpClient(sandbox.url, EXAMPLE_CORE.secret) }

/** Of today's answer, only the fields that the earlier one had. */
const fieldsOf = (earlier, now) => {
	if (!isObject(earlier) || !isObject(now)) return now
	return Array.isArray(now)
		? now.map((item, at) => fieldsOf(earlier[at], item))
		: mapValues(earlier, (value, field) => fieldsOf(value, now[field]))
}

test('every table has its rows', async () => {
	// A text is deleted once it is sent.
	const { outgoing_texts: _, ...lasting } = known.rowCounts
	for (const [table, stored] of Object.entries(lasting)) {
		const { rows } = await sql`select count(*) from ${sql.table(table)}`.execute(sandbox.context.db)
		assert.ok(stored > 0 && rows[0].count >= stored, table)
	}
})

const PAYEES_TODAY = {
	Beto: { bankName: 'BBVA' },
	Lupe: { holderName: 'Ma. Guadalupe E.', last4: '8005' },
	Primo: { bankName: 'Ualá' },
	Tía: { bankName: 'Banco del Bienestar' },
}

/** An earlier answer, with what the bank has since learned to say better. */
const asSaidToday = earlier => {
	// A group's paid total now starts at its first installment.
	if (earlier.group) return { ...earlier, group: { ...earlier.group, paidCents: 150_00 } }
	return earlier.items?.[0]?.alias
		? { items: earlier.items.map(payee => ({ ...payee, ...PAYEES_TODAY[payee.alias] })) }
		: earlier
}

test('her token reads all that it read then', async () => {
	for (const [path, earlier] of Object.entries(known.reads))
		assert.deepEqual(fieldsOf(earlier, bodyOf(await customer.get(path))), asSaidToday(earlier), path)
})

test('every stored idempotency key ends as it did, and moves no money again', async () => {
	const before = await customer.list('/accounts')
	for (const { caller, path, body, ends } of known.calls) {
		const answer = await callers[caller].post(path, body)
		assert.equal(answer.body.code ?? answer.body.id, ends, path)
		assert.notEqual(answer.status, 201, path)
	}
	assert.deepEqual(await customer.list('/accounts'), before)
})

test("an advisor's sign-in works, and the open callback is in the queue", async () => {
	const { callbacks } = bodyOf(await httpClient(sandbox.url, known.deskToken).get('/desk/api/queue'))
	assert.ok(callbacks.items.some(({ id }) => id === known.openCallbackId))
})

test('the open callback keeps each of her texts, its payment, and that it came from her app', async () => {
	const desk = httpClient(sandbox.url, known.deskToken)
	const { texts, payments, fromApp } = bodyOf(await desk.get(`/desk/api/requests/${known.openCallbackId}`))
	assert.deepEqual(
		texts.map(({ text }) => text),
		['AYUDA pague el agua y me la cortaron', 'AYUDA llamen por la tarde'],
	)
	assert.deepEqual([payments.map(({ type }) => type), fromApp], [['bill'], true])
})

test("a pending transfer's order gains its payer and its bank's code", async () => {
	const { context } = sandbox
	const order = await orderFor(await findById(context.db, 'operations', known.pendingOperationId), context)
	assert.deepEqual(
		[order.bankCode, order.payerInterbankKey],
		['166', (await customer.account()).interbankKey],
	)
})

test("a card is paid under its bank's code, and one that names no bank once she has chosen it", async () => {
	const cards = (await customer.list('/payees')).filter(({ destination }) => destination.length === 16)
	assert.deepEqual(
		cards.map(({ alias, bankCode, needsBank }) => [alias, bankCode, needsBank]),
		[
			['Primo', '138', false],
			['Tía', '166', false],
			['Vecina', null, true],
		],
	)
	const { id } = cards[2]
	const pay = async () =>
		verdict(await customer.pay({ type: 'transfer_interbank', payeeId: id, amountCents: 1_00 }))
	assert.equal(await pay(), '422 bank_required')
	bodyOf(await customer.patch(`/payees/${id}`, { bankCode: '677' }))
	assert.equal(await pay(), '201')
})

test('a pending payment settles, and a waiting text leaves', async () => {
	const { balanceCents } = await customer.account()
	bodyOf(await sandbox.post(`/sandbox/operations/${known.pendingOperationId}`, { status: 'completed' }))
	assert.equal((await customer.account()).balanceCents, balanceCents - 82_00)
	await sandbox.advanceClock(60)
	await eventually(async () => (await sandbox.texts('5550109002')).some(({ text }) => /esperaba/.test(text)))
})

test('her PIN pays and signs in, and an activation code still sets a first PIN', async () => {
	assert.equal(verdict(await customer.pay()), '201')
	assert.equal(verdict(await (await sandbox.signIn(known.customer)).pay()), '201')
	const { phone, activationCode } = known.newcomer
	const proof = { ...(await sandbox.challenge(phone)), activationCode, pin: PIN }
	assert.equal(verdict(await sandbox.post('/auth/activate', proof)), '200')
})

test('a live bank starts with the pepper and the bank code that it recorded', async t => {
	const log = createLog('silent')
	const db = await openTestDatabase(log)
	await restore(db)
	await db.updateTable('bank').set({ mode: 'live' }).execute()
	const { env, stop } = await startStandIns({
		DATABASE_URL: 'postgres://opened-by-the-test',
		BANK_CODE: '999',
	})
	t.after(stop)
	const { app } = await buildLive({
		db,
		log,
		settings: { ...readSettings(env), PIN_PEPPER: SANDBOX_CONFIG.pinPepper },
	})
	t.after(() => app.close())
	assert.equal((await app.inject('/ready')).statusCode, 200)
})

test("the embedded engine is the PostgreSQL major version that wrote a sandbox's data folder", async t => {
	const db = await openEmbedded()
	t.after(() => db.destroy())
	const { rows } = await sql`select current_setting('server_version_num')::int / 10000 as major`.execute(db)
	assert.equal(rows[0].major, 19)
})
