import { sql } from 'kysely'
import pg from 'pg'
import { SetupError } from '../setupError.js'
import { BoundedClient } from './boundedClient.js'
import { kyselyOn, TYPE_PARSERS } from './kysely.js'
import { connectionFailure } from './outages.js'
import { pipelinedDialect } from './pipelinedClient.js'

/**
 * How long a pool waits, by its use. Zero is no limit.
 *
 * - `connectMs`: for a free connection, or a new one
 * - `lockMs`, `statementMs`: until PostgreSQL gives a statement up
 * - `idleMs`: until PostgreSQL frees the rows of a process that froze or was cut off in a transaction
 * - `silenceMs`: until a connection counts as dead. Over `statementMs`, by which a live one has answered
 */
export const DATABASE_LIMITS = {
	requests: { size: 10, connectMs: 3000, lockMs: 3000, statementMs: 4000, idleMs: 5000, silenceMs: 5000 },
	reports: {
		size: 2,
		connectMs: 15_000,
		lockMs: 3000,
		statementMs: 300_000,
		idleMs: 5000,
		silenceMs: 305_000,
	},
	commands: { size: 10, connectMs: 5000, lockMs: 0, statementMs: 0, idleMs: 60_000, silenceMs: 0 },
}

// What silenced one connection has silenced the others, and finding that out one by one takes a minute.
const cutAllOnSilence = (clients, log) => () => {
	log.error('database stopped answering')
	for (const client of clients) client.cut()
}

/** A PostgreSQL server. It connects at the first query, and again whenever a connection is lost. */
export const openPostgres = (url, log, limits = DATABASE_LIMITS.commands) => {
	const clients = new Set()
	const pool = new pg.Pool({
		connectionString: url,
		Client: BoundedClient,
		pipeline: true,
		max: limits.size,
		connectionTimeoutMillis: limits.connectMs,
		lock_timeout: limits.lockMs,
		statement_timeout: limits.statementMs,
		idle_in_transaction_session_timeout: limits.idleMs,
		silenceMs: limits.silenceMs,
		keepAlive: true,
		keepAliveInitialDelayMillis: 10_000,
		types: { getTypeParser: (type, format) => TYPE_PARSERS[type] ?? pg.types.getTypeParser(type, format) },
		onConnect: client => {
			clients.add(client)
			client.once('end', () => clients.delete(client))
			client.once('silent', cutAllOnSilence(clients, log))
			client.once('error', err => log.warn({ err }, 'database connection lost'))
			// A frozen process that has stopped reading an answer is not idle, so `idleMs` alone would miss it.
			return client.query(`set jit = off; set tcp_user_timeout = ${limits.idleMs}`)
		},
	})
	// An idle connection that drops is logged above. Unheard, this event would end the process.
	pool.on('error', () => {})
	const connect = () => pool.connect().catch(error => Promise.reject(connectionFailure(error)))
	return kyselyOn(pipelinedDialect({ connect, end: () => pool.end() }))
}

/** As `openPostgres`, once the server has answered. If it does not, the error says why in one line. */
export const reachPostgres = async (url, log) => {
	const db = openPostgres(url, log)
	try {
		await sql`select 1`.execute(db)
		return db
	} catch (error) {
		await db.destroy()
		throw new SetupError(`The database cannot be reached: ${error.message}.`)
	}
}
