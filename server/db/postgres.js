import pg from 'pg'
import { kyselyOn, TYPE_PARSERS } from './kysely.js'

/** Connects to a PostgreSQL server. */
export const openPostgres = (url, log) => {
	const pool = new pg.Pool({
		connectionString: url,
		connectionTimeoutMillis: 5000,
		types: { getTypeParser: (type, format) => TYPE_PARSERS[type] ?? pg.types.getTypeParser(type, format) },
	})
	// A dropped connection fails its query too. Unheard, these events would end the process.
	pool.on('connect', client => client.on('error', err => log.warn({ err }, 'database connection lost')))
	pool.on('error', () => {})
	return kyselyOn(pool)
}
