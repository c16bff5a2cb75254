import assert from 'node:assert/strict'
import { after } from 'node:test'
import { audit } from '../ledger/audit.js'
import { createLog } from '../log.js'
import { buildSandbox } from '../sandbox/sandbox.js'
import { sandboxClient } from './client.js'
import { openTestDatabase } from './database.js'

/**
 * Starts a sandbox for one test file and returns its client, with `bank` and the `logLines` so far.
 * When the file ends, the books must pass the audit.
 */
export const startTestSandbox = async () => {
	const logLines = []
	const log = createLog('trace', { write: line => logLines.push(line) })
	const { app, bank } = await buildSandbox({ db: await openTestDatabase(log), log })
	const url = await app.listen({ host: '127.0.0.1', port: 0 })

	after(async () => {
		await bank.background.stop()
		const { problems } = await audit(bank.db)
		await app.close()
		assert.deepEqual(problems, [])
	})
	return { ...sandboxClient(url), bank, logLines }
}
