import { SetupError } from '../setupError.js'

/** Listens until a signal comes, then finishes the requests in flight and stops. Returns the address. */
export const listenUntilStopped = async (app, { host, port }) => {
	try {
		const address = await app.listen({ host, port })
		for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close())
		return address
	} catch (error) {
		await app.close()
		throw error.code === 'EADDRINUSE' ? new SetupError(`Port ${port} is in use. Choose another.`) : error
	}
}
