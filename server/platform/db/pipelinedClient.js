import { CompiledQuery, PostgresDialect, PostgresDriver } from 'kysely'
import pg from 'pg'
import { findPrepared, keepStatement } from './prepared.js'

const BEGIN = keepStatement('begin', { isUnread: true })

/**
 * A connection that spares round trips. It keeps prepared statements by name. It also holds back the
 * unread ones, and sends them ahead of the next statement without waiting between. If one fails, that
 * statement fails with its error, and PostgreSQL commits nothing.
 */
export class PipelinedClient extends pg.Client {
	#unsent = []

	async query(text, values) {
		const { name, isUnread } = findPrepared(text) ?? {}
		this.#unsent.push([name ? { name, text } : text, values])
		if (isUnread) return { rows: [] }
		return (await Promise.all(this.#unsent.splice(0).map(statement => super.query(...statement)))).at(-1)
	}
}

class PipelinedDriver extends PostgresDriver {
	async beginTransaction(connection, settings) {
		if (settings.isolationLevel || settings.accessMode) await super.beginTransaction(connection, settings)
		else await connection.executeQuery(CompiledQuery.raw(BEGIN))
	}
}

/** Kysely's dialect for a pool of `PipelinedClient`s: a plain transaction begins with its first statement. */
export const pipelinedDialect = pool =>
	Object.assign(new PostgresDialect({ pool }), { createDriver: () => new PipelinedDriver({ pool }) })
