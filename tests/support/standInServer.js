import { once } from 'node:events'
import { createServer } from 'node:http'

/** Serves `handle(request, response)` on a free loopback port. `mostAtOnce()` is its peak of unanswered calls. */
export const startStandInServer = async handle => {
	let [atOnce, mostAtOnce] = [0, 0]
	const server = createServer((request, response) => {
		mostAtOnce = Math.max(mostAtOnce, ++atOnce)
		response.once('close', () => atOnce--)
		return handle(request, response)
	}).listen(0, '127.0.0.1')
	await once(server, 'listening')
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		mostAtOnce: () => mostAtOnce,
		stop: () => server.close().closeAllConnections(),
	}
}
