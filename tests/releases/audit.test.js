import assert from 'node:assert/strict'
import { test } from 'node:test'
import { audit } from '../../server/ledger/audit.js'
import { readAsMigrated } from '../../server/platform/db/migrate.js'
import { createLog } from '../../server/platform/log.js'
import { openTestDatabase } from '../support/database.js'
import { restoreFormat1 } from './restoreFormat1.js'

test('a backup of format 1 can be audited, and is left as it was', async t => {
	const db = await openTestDatabase(createLog('silent'))
	t.after(() => db.destroy())
	await restoreFormat1(db)

	assert.deepEqual(await readAsMigrated(db, audit), { ok: true, problems: [] })
	await assert.rejects(db.selectFrom('journal').selectAll().execute(), /does not exist/)
})
