import { SetupError } from '../platform/setupError.js'

// Time for the requests in flight and then the switch's last answers, within a service manager's usual 30 s.
const LONGEST_STOP_MS = 25_000

const explain = (error, { host, port }) => {
	if (error.code === 'EADDRINUSE') return new SetupError(`Port ${port} is in use. Choose another.`)
	return error.syscall ? new SetupError(`Cannot listen on ${host}, port ${port} (${error.code}).`) : error
}

/** Starts to listen, and returns the address. If it cannot, the error says why in one line. */
export const listenOn = (app, place) =>
	app.listen(place).catch(error => Promise.reject(explain(error, place)))

/** Listens until a signal comes, then finishes the requests in flight and stops. Returns the address. */
export const listenUntilStopped = async (app, place) => {
	// A signal often comes twice, from the terminal and from npm, and the second must not cut the stop short.
	let stopping
	const stop = signal => {
		if (stopping) return
		app.log.info({ signal }, 'stopping')
		// As safe as a crash: whatever was answered is stored, and any process takes up the rest.
		setTimeout(() => process.exit(1), LONGEST_STOP_MS).unref()
		stopping = app.close()
	}
	try {
		await app.ready()
		for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop)
		return await listenOn(app, place)
	} catch (error) {
		await app.close()
		throw error
	}
}
