import { openPostgres } from '../../server/platform/db/postgres.js'
import { createLog } from '../../server/platform/log.js'
import { sandboxClient } from '../support/client.js'
import { spawnServer } from '../support/process.js'
import { exchange } from './exchange.js'

/** The `sandbox` command as a process of its own on PostgreSQL, which can be killed and started again. */
export const startKillableServer = async databaseUrl => {
	const start = () => spawnServer(['sandbox', '--port', '0', '--database-url', databaseUrl])
	const db = openPostgres(databaseUrl, createLog('warn'))
	let running = start()
	let address = (await running).url
	let inFlight = 0
	let failures = 0

	const stop = async signal => {
		// Forgotten first, since another program may take the port.
		address = undefined
		return (await running).stop(signal)
	}

	return {
		db,
		use: async work => work(sandboxClient((await running).url)),

		receive: async (request, copies) => {
			if (!address) return undefined
			const isPayment = Number(request.url === '/operations')
			inFlight += isPayment
			const reply = await exchange(address, request, copies)
			inFlight -= isPayment
			if (reply?.status >= 500) failures++
			return reply
		},

		/** How many payments are waiting for the server's answer. */
		inFlight: () => inFlight,

		/** How many requests the server itself answered with a 5xx. */
		failures: () => failures,

		/** `kill -9`, and a new process. */
		killAndRestart: async () => {
			running = stop('SIGKILL').then(start)
			address = (await running).url
		},

		stop: () => Promise.all([stop('SIGTERM'), db.destroy()]),
	}
}
