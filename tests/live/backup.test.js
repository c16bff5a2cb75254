import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { sql } from 'kysely'
import { bodyOf } from '../support/client.js'
import { CLI } from '../support/process.js'
import { startDeployment } from './deployment.js'
import { commandsOf } from './manual.js'
import { startPostgres } from './postgres.js'
import { temporaryFolder } from './temporaryFolder.js'
import { runCommands } from './terminal.js'
import { startTraffic } from './traffic.js'

const spare = await startPostgres()
after(spare.stop)

// The manual's commands, with this checkout in place of an installed package.
const BACK_UP_AND_RESTORE = `npx() { node "$CLI" "\${@:2}"; }
${commandsOf('backups.md', { from: 'Backups', to: 'After a restore' })}`
const RECONCILE = commandsOf('backups.md', { from: 'After a restore' })

test('a dump taken under load restores on another server to clean books that carry on, and shows what the switch paid since', async t => {
	const original = await startDeployment(t)
	const server = await original.serve()
	const traffic = await startTraffic(original, [server])
	await traffic.afterMore(300)

	const answeredBefore = traffic.receipts.map(({ id }) => id)
	const env = { CLI, DATABASE_URL: original.url, RESTORED_URL: spare.url }
	assert.match(await runCommands(BACK_UP_AND_RESTORE, { cwd: temporaryFolder(), env }), /books are in order/)
	await traffic.afterMore(50)
	await traffic.finish()

	const restored = await startDeployment(t, spare.url)
	const kept = await restored.db
		.selectFrom('operations')
		.select('id')
		.where('id', 'in', answeredBefore)
		.execute()
	assert.equal(kept.length, answeredBefore.length)
	await assert.rejects(sql`delete from entries`.execute(restored.db), /append/)

	const cwd = temporaryFolder()
	const orders = [...original.paymentSwitch.orders.values()].map(({ order }) => order)
	const statement = orders.map(
		order => `${order.id},${order.sourceAccountId},${order.amountCents},completed\n`,
	)
	writeFileSync(join(cwd, 'switch.csv'), ['id,sourceAccountId,amountCents,status\n', ...statement].join(''))
	await runCommands(RECONCILE, { cwd, env })
	const known = new Set(
		(await restored.db.selectFrom('operations').select('id').execute()).map(({ id }) => id),
	)
	const forgotten = orders.map(({ id }) => id).filter(id => !known.has(id))
	assert.ok(forgotten.length)
	assert.deepEqual(readFileSync(join(cwd, 'differences.csv'), 'utf8').match(/^[\w-]{36}/gm), forgotten.sort())

	const { url } = await restored.serve({ PIN_PEPPER: original.env.PIN_PEPPER })
	const [payer] = traffic.customers
	const earlier = traffic.receipts.find(({ userId }) => userId === payer.id)
	const { idempotencyKey, type, payeeId, amountCents } = earlier
	assert.equal(
		bodyOf(await payer.via(url).pay({ idempotencyKey, type, payeeId, amountCents })).id,
		earlier.id,
	)
	assert.equal(bodyOf(await payer.via(url).pay()).status, 'completed')
})
