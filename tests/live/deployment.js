import assert from 'node:assert/strict'
import { openPostgres } from '../../server/platform/db/postgres.js'
import { createLog } from '../../server/platform/log.js'
import { createPostgresDatabase } from '../support/database.js'
import { addLiveCustomer, startStandIns } from '../support/live.js'
import { spawnCli, spawnServer } from '../support/process.js'

const silent = createLog('silent')

/** Settings for `serve()` that put back the rate limits, which a deployment lifts for its traffic. */
export const DEFAULT_LIMITS = { RATE_LIMIT_PER_CUSTOMER: '', RATE_LIMIT_PER_ADDRESS: '' }

/** Runs `microcredit audit` on a database, which must pass. */
const assertCleanAudit = async url =>
	assert.deepEqual(await spawnCli(['audit'], { DATABASE_URL: url }).ended, {
		code: 0,
		output: 'The books are in order.\n',
	})

/**
 * A database, empty unless its URL is given, with stand-ins for Kannel and the switch. `serve()` starts
 * one more real process on it. When test `t` ends they are stopped, and the books must pass the audit.
 */
export const startDeployment = async (t, databaseUrl) => {
	const url = databaseUrl ?? (await createPostgresDatabase(silent))
	const unlimited = { RATE_LIMIT_PER_CUSTOMER: '1000000', RATE_LIMIT_PER_ADDRESS: '1000000' }
	const { env, stop, ...standIns } = await startStandIns({ DATABASE_URL: url, ...unlimited })
	const db = openPostgres(url, silent)
	const starts = []

	t.after(async () => {
		stop()
		await Promise.allSettled(starts.map(async start => (await start).stop()))
		await db.destroy()
		await assertCleanAudit(url)
	})

	const serve = settings => {
		starts.push(spawnServer(['serve'], { ...env, ...settings }))
		return starts.at(-1)
	}
	return { ...standIns, url, env, db, serve, customer: options => addLiveCustomer(db, env, options) }
}
