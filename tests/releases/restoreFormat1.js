import { readFileSync } from 'node:fs'
import { sql } from 'kysely'

/** Fills an empty database with a dump of format 1. */
export const restoreFormat1 = db => {
	const dump = readFileSync(new URL('format1/database.sql', import.meta.url), 'utf8')
	return db.transaction().execute(transaction => sql.raw(dump).execute(transaction))
}
