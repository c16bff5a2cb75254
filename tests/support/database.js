import { sql } from 'kysely'
import { openEmbedded } from '../../server/platform/db/embedded.js'
import { openPostgres } from '../../server/platform/db/postgres.js'

/** Creates an empty database on a PostgreSQL server, and returns its URL. */
export const createPostgresDatabase = async (log, serverUrl = process.env.TEST_DATABASE_URL) => {
	const name = `test_${crypto.randomUUID().replaceAll('-', '')}`
	const admin = openPostgres(serverUrl, log)
	await sql`create database ${sql.id(name)}`.execute(admin)
	await admin.destroy()
	return Object.assign(new URL(serverUrl), { pathname: name }).href
}

/** An empty database: on real PostgreSQL when `TEST_DATABASE_URL` is set, else embedded in memory. */
export const openTestDatabase = async log =>
	process.env.TEST_DATABASE_URL ? openPostgres(await createPostgresDatabase(log), log) : openEmbedded()
