import assert from 'node:assert/strict'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { sql } from 'kysely'
import { hasSchema } from '../../server/platform/db/migrate.js'
import { httpClient, verdict } from '../support/client.js'
import { spawnCli, spawnServer } from '../support/process.js'
import { startDeployment } from './deployment.js'
import { freePort } from './freePort.js'

const assertRefused = async (args, env, expected) => {
	const { code, output } = await spawnCli(args, env).ended
	assert.equal(code, 1)
	assert.match(output, expected)
	assert.equal(output.trim().split('\n').length, 1, output)
}

test('processes that start together on an empty database all come up', async t => {
	const { serve } = await startDeployment(t)
	for (const { url } of await Promise.all([serve(), serve(), serve(), serve()]))
		assert.equal(verdict(await httpClient(url).get('/ready')), '200')
})

test('each fault of a start gets one line that names it', async t => {
	const { env, url, db, serve } = await startDeployment(t)
	const refuses = (settings, expected) => assertRefused(['serve'], { ...env, ...settings }, expected)
	const notPem = fileURLToPath(import.meta.url)

	await refuses(
		{ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/bank` },
		/cannot be reached.*REFUSED/,
	)
	await refuses({ DATABASE_URL: `${url}_misspelt` }, /cannot be reached.*does not exist/)
	await refuses(
		{ DATABASE_URL: 'postgres://bank:pass/word@127.0.0.1/bank' },
		/cannot be reached: Invalid URL/,
	)
	await refuses({ TLS_CERT_FILE: notPem, TLS_KEY_FILE: 'gone.pem' }, /TLS_KEY_FILE names gone.pem.*ENOENT/)
	await refuses({ TLS_CERT_FILE: notPem, TLS_KEY_FILE: notPem }, /certificate and its own key/)
	await assertRefused(['audit'], env, /no bank in this database/)
	assert.equal(await hasSchema(db), false)

	const { port } = new URL((await serve()).url)
	await refuses({ PORT: port }, /is in use/)
	await refuses({ PIN_PEPPER: crypto.randomUUID() }, /PIN_PEPPER is not the one/)
	await sql`insert into kysely_migration values ('999-later.sql', '2999-01-01')`.execute(db)
	await refuses({}, /newer version/)
})

test('each mode refuses the database of the other', async t => {
	const [live, played] = [await startDeployment(t), await startDeployment(t)]
	const sandboxOn = url => ['sandbox', '--port', '0', '--database-url', url]

	await live.serve()
	await assertRefused(sandboxOn(live.url), {}, /This is a live database/)
	assert.deepEqual(await live.db.selectFrom('customers').select('id').execute(), [])

	await (await spawnServer(sandboxOn(played.url))).stop()
	await assertRefused(['serve'], played.env, /This is a sandbox database/)
})

test('staff add works on an empty database, and leaves its mode to the first server', async t => {
	const { env, db, serve } = await startDeployment(t)
	const modes = () => db.selectFrom('bank').select('mode').execute()
	const { code, output } = await spawnCli(['staff', 'add', 'core', '--role', 'core'], env).ended
	assert.deepEqual([code, await modes()], [0, []])

	const core = httpClient((await serve()).url, /^[\w-]{43}$/m.exec(output)[0])
	assert.deepEqual([verdict(await core.get('/core/customers')), await modes()], ['200', [{ mode: 'live' }]])
})
