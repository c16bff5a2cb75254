import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'
import { openTestDatabase } from '../../../tests/support/database.js'
import { createLog } from '../log.js'
import { bulkInsert, writeTogether } from './bulk.js'

// prettier-ignore
const TEXTS = ['Piñata 🎉', 'null', 'NULL', '', ' a, {b} ', '"', '\\', '\\n', 'two\nlines', '\\\t', '\u0001', null]

test('whatever is written in bulk is read back as it was', async t => {
	const db = await openTestDatabase(createLog('silent'))
	t.after(() => db.destroy())
	await sql`create table notes (words text, about jsonb, at timestamptz)`.execute(db)
	const write = writeTogether({
		notes: bulkInsert('notes', { words: 'text', about: 'jsonb', at: 'timestamptz' }),
	})

	for (const words of TEXTS) {
		const notes = [
			{ words, about: { words }, at: new Date(1_800_000_000_123) },
			{ words: 'plain', about: null, at: null },
		]
		await db.transaction().execute(transaction => write(transaction, { notes }))
		assert.deepEqual(await db.deleteFrom('notes').returningAll().execute(), notes)
	}
})
