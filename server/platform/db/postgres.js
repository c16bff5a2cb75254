import { sql } from 'kysely'
import pg from 'pg'
import { SetupError } from '../setupError.js'
import { kyselyOn, TYPE_PARSERS } from './kysely.js'
import { PipelinedClient, pipelinedDialect } from './pipelinedClient.js'

/** A PostgreSQL server. It connects at the first query, and again whenever a connection is lost. */
export const openPostgres = (url, log) => {
	const pool = new pg.Pool({
		connectionString: url,
		Client: PipelinedClient,
		pipeline: true,
		onConnect: client => client.query('set jit = off'),
		connectionTimeoutMillis: 5000,
		keepAlive: true,
		keepAliveInitialDelayMillis: 10_000,
		// A process that freezes or is cut off must not keep its customers' rows locked.
		idle_in_transaction_session_timeout: 60_000,
		types: { getTypeParser: (type, format) => TYPE_PARSERS[type] ?? pg.types.getTypeParser(type, format) },
	})
	// A dropped connection fails its query too. Unheard, these events would end the process.
	pool.on('connect', client => client.on('error', err => log.warn({ err }, 'database connection lost')))
	pool.on('error', () => {})
	return kyselyOn(pipelinedDialect(pool))
}

/** As `openPostgres`, once the server has answered. If it does not, the error says why in one line. */
export const reachPostgres = async (url, log) => {
	const db = openPostgres(url, log)
	try {
		await sql`select 1`.execute(db)
		return db
	} catch (error) {
		await db.destroy()
		throw new SetupError(`The database cannot be reached: ${error.message || error.code}.`)
	}
}
