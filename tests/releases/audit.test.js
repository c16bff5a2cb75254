import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { sql } from 'kysely'
import { audit } from '../../server/ledger/audit.js'
import { readAsMigrated } from '../../server/platform/db/migrate.js'
import { createLog } from '../../server/platform/log.js'
import { openTestDatabase } from '../support/database.js'

test('a backup of format 1 can be audited, and is left as it was', async t => {
	const db = await openTestDatabase(createLog('silent'))
	t.after(() => db.destroy())
	const dump = readFileSync(new URL('format1/database.sql', import.meta.url), 'utf8')
	await db.transaction().execute(transaction => sql.raw(dump).execute(transaction))

	assert.deepEqual(await readAsMigrated(db, audit), { ok: true, problems: [] })
	await assert.rejects(db.selectFrom('journal').selectAll().execute(), /does not exist/)
})
