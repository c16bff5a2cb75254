import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/**
 * A proxy on loopback in front of a test's database, until test `t` ends. `url` goes through it.
 *
 * - `stall()`: the open connections stay open, and forward nothing ever again
 * - `forwardsNew`: while false, new connections are stalled from the start
 */
export const startDatabaseLink = async (t, databaseUrl) => {
	const { hostname, port } = new URL(databaseUrl)
	const sockets = new Set()
	const link = { forwardsNew: true, stall: () => sockets.forEach(socket => socket.unpipe()) }
	const keep = socket => {
		sockets.add(socket)
		return socket.on('error', () => {})
	}

	const server = createServer({ allowHalfOpen: true, noDelay: true }, client => {
		keep(client)
		if (link.forwardsNew) client.pipe(keep(connect({ host: hostname, port, noDelay: true }))).pipe(client)
	}).listen(0, '127.0.0.1')
	await once(server, 'listening')
	t.after(() => {
		server.close()
		sockets.forEach(socket => socket.destroy())
	})
	return Object.assign(link, {
		url: Object.assign(new URL(databaseUrl), { port: server.address().port }).href,
	})
}
