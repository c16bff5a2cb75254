/** Work that outlives a request. A clean stop waits for it, and its failures are logged, not thrown. */
export const createBackground = log => {
	const running = new Set()
	const timers = []
	let isStopping = false

	/** Follows a promise to its end. Resolves to undefined if it fails. */
	const run = (name, promise) => {
		const followed = promise
			.catch(err => void log.warn({ err }, `${name} failed`))
			.finally(() => running.delete(followed))
		running.add(followed)
		return followed
	}

	/** Repeats a job, never two runs at once. */
	const every = (name, intervalMs, job) => {
		let current
		const tick = () => (current ??= run(name, job()).finally(() => (current = undefined)))
		timers.push(setInterval(tick, intervalMs))
		tick()
	}

	/** Waits until nothing is running. */
	const idle = async () => {
		while (running.size) await Promise.all(running)
	}

	const stop = () => {
		isStopping = true
		timers.forEach(clearInterval)
		return idle()
	}

	return { run, every, idle, stop, isStopping: () => isStopping }
}
