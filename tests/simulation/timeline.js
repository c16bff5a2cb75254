import { setImmediate as nextTurn, setTimeout as delay } from 'node:timers/promises'
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js'

// A timeline is `{sleep(ms), atOnce(work), run(promise)}`. Work that touches the server goes through
// `atOnce`, after a `sleep`.

export const SECOND = 1000
export const MINUTE = 60 * SECOND

/**
 * Time that moves only when everyone is asleep, and then wakes one sleeper. Real work takes no time
 * in it, so the order of events never depends on how fast the machine is.
 */
export const createVirtualTimeline = limitMs => {
	const sleepers = []
	const working = new Set()
	let now = 0

	const untilAllSleep = async () => {
		do {
			await Promise.allSettled(working)
			await nextTurn()
		} while (working.size)
	}

	return {
		now: () => now,

		sleep: ms =>
			new Promise(wake => {
				const sleeper = { at: now + ms, wake }
				sleepers.splice(sortedLastIndexBy(sleepers, sleeper, 'at'), 0, sleeper)
			}),

		atOnce: work => {
			const done = work().finally(() => working.delete(done))
			working.add(done)
			return done
		},

		run: async promise => {
			let isOver = false
			Promise.allSettled([promise]).then(() => (isOver = true))
			for (await untilAllSleep(); !isOver; await untilAllSleep()) {
				const next = sleepers.shift()
				if (!next || next.at > limitMs) throw new Error('The run never came to rest')
				now = next.at
				next.wake()
			}
			return promise
		},
	}
}

/** Real time with every wait shortened, where everyone works at once. */
export const createFastTimeline = speedUp => ({
	sleep: ms => (ms < speedUp ? nextTurn() : delay(ms / speedUp)),
	atOnce: work => work(),
	run: promise => promise,
})
