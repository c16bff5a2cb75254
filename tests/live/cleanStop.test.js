import assert from 'node:assert/strict'
import { EventEmitter, once } from 'node:events'
import { test } from 'node:test'
import { sql } from 'kysely'
import { bodyOf, eventually } from '../support/client.js'
import { LINKS } from '../support/switchStandIn.js'
import { startDeployment } from './deployment.js'
import { startTraffic } from './traffic.js'

const beginStop = async server => {
	server.stop()
	await eventually(() => server.output().includes('"stopping"'))
}

test('a stop answers a payment that is waiting in the database, even when signalled twice', async t => {
	const { db, serve, customer } = await startDeployment(t)
	const server = await serve()
	const payer = (await customer()).via(server.url)
	const sleeping = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`
	await sql`create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(3); return null; end';
		create trigger dawdle after insert on operations execute function dawdle()`.execute(db)

	const answer = payer.pay()
	await eventually(async () => (await sleeping.execute(db)).rows.length)
	await beginStop(server)
	server.stop()
	assert.equal(bodyOf(await answer).status, 'completed')
	assert.equal((await server.ended).code, 0)
})

test("a stop waits for the switch's answer to an order, and stores it", async t => {
	const { db, serve, customer, paymentSwitch } = await startDeployment(t)
	const server = await serve()
	const payer = (await customer()).via(server.url)
	const gate = new EventEmitter()
	paymentSwitch.link = LINKS.slowUntil(once(gate, 'open'))

	const answer = await payer.pay({ type: 'transfer_interbank', payeeId: (await payer.addPayee()).id })
	assert.equal(bodyOf(answer).status, 'pending')
	await beginStop(server)
	gate.emit('open')
	assert.equal((await server.ended).code, 0)
	assert.deepEqual(await db.selectFrom('operations').select('status').execute(), [{ status: 'completed' }])
})

test('a process that stops under load logs no fault, and every payment is made once', async t => {
	const deployment = await startDeployment(t)
	const servers = await Promise.all([deployment.serve(), deployment.serve()])
	const traffic = await startTraffic(deployment, servers)
	await traffic.afterMore(200)

	const { code, output } = await servers[1].stop()
	const faults = output
		.trim()
		.split('\n')
		.filter(line => JSON.parse(line).level > 30)
	await traffic.finish()
	assert.deepEqual([code, faults], [0, []])
})
