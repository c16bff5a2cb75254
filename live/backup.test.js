import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { promisify } from 'node:util'
import { sql } from 'kysely'
import { bodyOf } from '../server/testing/client.js'
import { assertCleanAudit, startDeployment } from './deployment.js'
import { temporaryFolder } from './temporaryFolder.js'
import { startPostgres } from './postgres.js'
import { startTraffic } from './traffic.js'

const spare = await startPostgres()
after(spare.stop)
const run = (program, ...args) => promisify(execFile)(join(spare.binDir, program), args)

test('a dump taken under load restores on another server to clean books that carry on', async t => {
	const original = await startDeployment(t)
	const server = await original.serve()
	const traffic = await startTraffic(original, [server])
	await traffic.afterMore(300)

	const dump = join(temporaryFolder(), 'bank.dump')
	const answeredBefore = traffic.receipts.map(({ id }) => id)
	await run('pg_dump', '--format=custom', `--file=${dump}`, original.url)
	await traffic.finish()

	await run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${spare.url}`, dump)
	await assertCleanAudit(spare.url)

	const restored = await startDeployment(t, spare.url)
	const kept = await restored.db
		.selectFrom('operations')
		.select('id')
		.where('id', 'in', answeredBefore)
		.execute()
	assert.equal(kept.length, answeredBefore.length)
	await assert.rejects(sql`delete from entries`.execute(restored.db), /append/)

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
