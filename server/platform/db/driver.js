import { CompiledQuery, PostgresDialect, PostgresDriver } from 'kysely'
import { findPrepared, keepStatement } from './prepared.js'
import { stepAsideWithConnection } from './stepAside.js'

const BEGIN = CompiledQuery.raw(keepStatement('begin', { isUnread: true }))

/** What Kysely takes for a connection. It borrows a real one only when it has a statement to send. */
class Session {
	#pools
	#isInTransaction = false
	connection

	constructor(pools) {
		this.#pools = pools
	}

	async #borrow() {
		return (this.connection ??= await this.#pools.general.acquireConnection())
	}

	async release() {
		const { connection } = this
		this.connection = undefined
		if (connection) await this.#pools.general.releaseConnection(connection)
	}

	/** A plain transaction begins with its first statement. */
	async begin(settings) {
		this.#isInTransaction = true
		const connection = await this.#borrow()
		if (settings.isolationLevel || settings.accessMode)
			await this.#pools.general.beginTransaction(connection, settings)
		else await connection.executeQuery(BEGIN)
	}

	async #lookUp(query) {
		const connection = await this.#pools.lookUps.acquireConnection()
		return connection.executeQuery(query).finally(() => this.#pools.lookUps.releaseConnection(connection))
	}

	async #runAlone(query) {
		try {
			return await (await this.#borrow()).executeQuery(query)
		} catch (error) {
			await this.release()
			throw error
		}
	}

	executeQuery(query) {
		if (this.#isInTransaction) return this.connection.executeQuery(query)
		return stepAsideWithConnection(() =>
			findPrepared(query.sql) ? this.#lookUp(query) : this.#runAlone(query),
		)
	}
}

/**
 * Kysely's dialect for two pools of `PipelinedClient`s. A prepared statement outside a transaction goes to
 * `lookUps`, and all else to `general`. A lone statement whose rows are taken steps aside.
 */
export const dialectOn = (general, lookUps) => {
	const pools = {
		general: new PostgresDriver({ pool: general }),
		lookUps: new PostgresDriver({ pool: lookUps }),
	}
	const onBoth = method => () => Promise.all(Object.values(pools).map(pool => pool[method]()))
	const driver = {
		init: onBoth('init'),
		destroy: onBoth('destroy'),
		acquireConnection: async () => new Session(pools),
		releaseConnection: session => session.release(),
		beginTransaction: (session, settings) => session.begin(settings),
		commitTransaction: session => pools.general.commitTransaction(session.connection),
		rollbackTransaction: session => pools.general.rollbackTransaction(session.connection),
	}
	return Object.assign(new PostgresDialect({ pool: general }), { createDriver: () => driver })
}
