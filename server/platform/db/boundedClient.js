import { connectionFailure, statementFailure } from './outages.js'
import { PipelinedClient } from './pipelinedClient.js'

const GOODBYE_MS = 1000

/**
 * A connection that cannot hang. A proxy may keep a connection open and forward nothing, which TCP never
 * notices, so after `silenceMs` with no answer it emits `silent`, for its pool to cut it.
 */
export class BoundedClient extends PipelinedClient {
	#silenceMs
	#isBroken = false

	constructor(options) {
		super(options)
		this.#silenceMs = options.silenceMs
		this.on('error', () => (this.#isBroken = true))
	}

	async query(text, values) {
		const silence = this.#silenceMs && setTimeout(() => this.emit('silent'), this.#silenceMs)
		try {
			return await super.query(text, values)
		} catch (error) {
			throw this.#isBroken ? connectionFailure(error) : statementFailure(error)
		} finally {
			clearTimeout(silence)
		}
	}

	/** Closes the socket at once, which fails whatever waits on it. */
	cut() {
		this.connection.stream.destroy()
	}

	end(callback) {
		setTimeout(() => this.cut(), GOODBYE_MS).unref()
		return super.end(callback)
	}
}
