import { Refusal } from '../http/refusal.js'

const LANES = 2
const MOST_PER_BATCH = 200
const MOST_WAITING = 5000

/**
 * Turns `runBatch(items) → results` into a function of one item. A batch is whatever is waiting when
 * a lane comes free, so a lone item never waits for company. `runBatch` must be safe to repeat: if
 * it fails, its items run again one by one, so that a bad one cannot fail its neighbours.
 */
export const createBatcher = runBatch => {
	const waiting = []
	let busyLanes = 0

	const run = async jobs => {
		try {
			const results = await runBatch(jobs.map(job => job.item))
			jobs.forEach((job, at) => job.resolve(results[at]))
		} catch (error) {
			if (jobs.length === 1) return jobs[0].reject(error)
			for (const job of jobs) await run([job])
		}
	}

	const drain = async () => {
		while (waiting.length) await run(waiting.splice(0, MOST_PER_BATCH))
		busyLanes--
	}

	return item =>
		new Promise((resolve, reject) => {
			if (waiting.length >= MOST_WAITING)
				throw new Refusal(503, 'busy', 'The bank is busy. Try again in a moment')
			waiting.push({ item, resolve, reject })
			if (busyLanes === LANES) return
			busyLanes++
			setImmediate(drain)
		})
}
