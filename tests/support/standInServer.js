import { once } from 'node:events'
import { createServer } from 'node:http'

/** Serves `handle(request, response)` on a free loopback port. Resolves to `{url, stop}`. */
export const startStandInServer = async handle => {
	const server = createServer(handle).listen(0, '127.0.0.1')
	await once(server, 'listening')
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		stop: () => server.close().closeAllConnections(),
	}
}
