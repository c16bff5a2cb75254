/** Makes `inLane(work)`, which runs at most `count` pieces of work at once. Its caller bounds how many wait. */
export const createLanes = count => {
	const waiting = []
	let free = count

	return async work => {
		if (free) free--
		else await new Promise(resolve => waiting.push(resolve))
		try {
			return await work()
		} finally {
			if (waiting.length) waiting.shift()()
			else free++
		}
	}
}
