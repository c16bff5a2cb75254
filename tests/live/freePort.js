import { once } from 'node:events'
import { createServer } from 'node:net'

/** A loopback port that is free now, for a program that cannot be told to choose its own. */
export const freePort = async () => {
	const server = createServer().listen(0, '127.0.0.1')
	await once(server, 'listening')
	const { port } = server.address()
	await once(server.close(), 'close')
	return port
}
