import { readdir, readFile } from 'node:fs/promises'
import { Migrator, sql } from 'kysely'
import { SetupError } from '../setupError.js'

const FOLDER = new URL('migrations/', import.meta.url)

const getMigrations = async () =>
	Object.fromEntries(
		(await readdir(FOLDER)).map(file => [
			file,
			{ up: async db => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db) },
		]),
	)

/**
 * Brings the schema up to date, under a lock that processes starting together wait on. A new
 * database is marked with `mode`, and one marked with the other mode is refused.
 */
export const migrate = async (db, mode) => {
	const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest()
	if (error) throw error

	await db
		.insertInto('bank')
		.values({ mode })
		.onConflict(conflict => conflict.doNothing())
		.execute()
	const marked = await db.selectFrom('bank').select('mode').executeTakeFirstOrThrow()
	if (marked.mode !== mode) {
		throw new SetupError(`This is a ${marked.mode} database. It cannot be opened in ${mode} mode.`)
	}
}
