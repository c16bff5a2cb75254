import { setImmediate as nextTurn } from 'node:timers/promises'
import { Refusal } from './refusal.js'

const MOST_PER_BATCH = 200
const MOST_WAITING = 5000
const ANSWERS_PER_TURN = 3

// A few at a time, so that the next batch, which holds locks, is not kept waiting while they are sent.
const answer = async (jobs, results) => {
	for (const [at, job] of jobs.entries()) {
		if (at % ANSWERS_PER_TURN === 0) await nextTurn()
		job.resolve(results[at])
	}
}

/**
 * Turns `runBatch(items) → results` into a function of one item. A batch is whatever is waiting when
 * the last one ends, so a lone item never waits for company. `runBatch` must be safe to repeat: if
 * it fails, its items run again one by one, so that a bad one cannot fail its neighbours.
 */
export const createBatcher = runBatch => {
	const waiting = []
	let isDraining = false

	const run = async jobs => {
		try {
			void answer(jobs, await runBatch(jobs.map(job => job.item)))
		} catch (error) {
			if (jobs.length === 1) return jobs[0].reject(error)
			for (const job of jobs) await run([job])
		}
	}

	const drain = async () => {
		while (waiting.length) await run(waiting.splice(0, MOST_PER_BATCH))
		isDraining = false
	}

	return item =>
		new Promise((resolve, reject) => {
			if (waiting.length >= MOST_WAITING)
				throw new Refusal(503, 'busy', 'The bank is busy. Try again in a moment')
			waiting.push({ item, resolve, reject })
			if (isDraining) return
			isDraining = true
			setImmediate(drain)
		})
}
