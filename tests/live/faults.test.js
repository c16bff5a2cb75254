import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { openSync } from 'node:fs'
import { describe, test } from 'node:test'
import { sql } from 'kysely'
import { once } from 'node:events'
import { bodyOf, eventually, httpClient, verdict } from '../support/client.js'
import { CLI } from '../support/process.js'
import { startDatabaseLink } from './databaseLink.js'
import { DEFAULT_LIMITS, startDeployment } from './deployment.js'
import { freePort } from './freePort.js'
import { startTraffic } from './traffic.js'
import { within } from './within.js'

const readiness = async ({ url }) => verdict(await httpClient(url).get('/ready'))
const operationsIn = db => db.selectFrom('operations').select('id').execute()

const serveThroughLink = async t => {
	const deployment = await startDeployment(t)
	const link = await startDatabaseLink(t, deployment.url)
	return { ...deployment, link, server: await deployment.serve({ DATABASE_URL: link.url }) }
}

// These mostly wait for timeouts, so they wait together.
describe('a fault', { concurrency: true }, () => {
	test('when a proxy stops forwarding the open connections, payments flow again within 15 s', async t => {
		const deployment = await serveThroughLink(t)
		const { link, server } = deployment
		const traffic = await startTraffic(deployment, [server])
		await traffic.afterMore(50)

		link.stall()
		await within(
			15,
			eventually(traffic.failures, 15).then(() => traffic.afterMore(24)),
		)
		await traffic.finish()
		assert.match(server.output(), /database stopped answering/)
		assert.equal(await readiness(server), '200')
	})

	test('with the database unreachable, /ready tells, 30 payers are answered within 6 s, and none runs later', async t => {
		const { db, link, server, customer } = await serveThroughLink(t)
		const payers = await Promise.all(
			Array.from({ length: 30 }, async () => (await customer()).via(server.url)),
		)
		bodyOf(await payers[0].pay())

		link.forwardsNew = false
		link.stall()
		const [ready, ...answers] = await within(
			6,
			Promise.all([readiness(server), ...payers.map(payer => payer.pay().then(verdict))]),
		)
		assert.deepEqual([ready, answers], ['503 not_ready', Array(30).fill('503 server_error')])

		link.forwardsNew = true
		await eventually(async () => (await payers[0].pay()).status === 201, 15)
		assert.equal((await operationsIn(db)).length, 2)
	})

	test('SIGTERM ends a process cleanly and on time while its connections are stalled', async t => {
		const { link, server, customer } = await serveThroughLink(t)
		const payer = (await customer()).via(server.url)
		await Promise.all(Array.from({ length: 10 }, () => payer.list('/accounts')))

		link.forwardsNew = false
		link.stall()
		const answer = payer.pay()
		assert.equal(await readiness(server), '503 not_ready')
		assert.equal((await within(15, server.stop())).code, 0)
		assert.equal(verdict(await answer), '503 server_error')
	})

	// Simulated: the triggers raise the error that PostgreSQL gives when a file cannot grow.
	test("while the database's disk is full, /ready says 503", async t => {
		const { db, serve, customer } = await startDeployment(t)
		const server = await serve(DEFAULT_LIMITS)
		const payer = (await customer()).via(server.url)
		const noSpace = returns =>
			sql.raw(
				`create function no_space() returns ${returns} language plpgsql as 'begin raise disk_full; end'`,
			)
		const freeSpace = () => sql`drop function no_space cascade`.execute(db)

		await sql`${noSpace('event_trigger')};
			create event trigger no_space on ddl_command_start when tag in ('CREATE TABLE') execute function no_space()`.execute(
			db,
		)
		assert.equal(await readiness(server), '503 not_ready')
		await freeSpace()
		assert.equal(await readiness(server), '200')

		// Room for the probe's page, and none for a payment.
		await sql`${noSpace('trigger')};
			create trigger no_space before insert on entries execute function no_space()`.execute(db)
		assert.equal(verdict(await payer.pay()), '503 server_error')
		assert.equal(await readiness(server), '503 not_ready')
		await freeSpace()
		await eventually(async () => (await readiness(server)) === '200', 15)
		assert.equal(verdict(await payer.pay()), '201')
	})

	test("while the log's disk is full, payments go on and a stop is clean", async t => {
		const { env, customer } = await startDeployment(t)
		const PORT = await freePort()
		const full = openSync('/dev/full', 'w')
		const child = spawn(process.execPath, [CLI, 'serve'], {
			env: { ...env, ...DEFAULT_LIMITS, PORT },
			stdio: ['ignore', full, full],
		})
		t.after(() => child.kill('SIGKILL'))
		const ended = once(child, 'exit')
		const url = `http://127.0.0.1:${PORT}`
		await eventually(() => readiness({ url }).catch(() => false), 60)

		const payer = (await customer()).via(url)
		for (let count = 0; count < 100; count++) bodyOf(await payer.pay({ amountCents: 1 }))
		child.kill('SIGTERM')
		assert.deepEqual(await within(15, ended), [0, null])
	})
})
