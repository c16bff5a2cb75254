import pg from 'pg'
import { findPrepared } from './prepared.js'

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

		const { stream } = this.connection
		stream.cork()
		const answers = this.#unsent.splice(0).map(statement => super.query(...statement))
		stream.uncork()
		return (await Promise.all(answers)).at(-1)
	}
}
