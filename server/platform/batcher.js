import { channel } from 'node:diagnostics_channel'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { DatabaseAway } from './db/outages.js'
import { bankBusy } from './refusal.js'

const MOST_PER_BATCH = 200
const MOST_WAITING = 5000
const LONGEST_WAIT_MS = 5000
const ANSWERS_PER_TURN = 3

/** Publishes `{waitedMs}` as each batch starts: how long its oldest item has waited. */
export const batchStarts = channel('microcredit:batch')

// A few at a time, so that the next batch, which holds locks, is not kept waiting while they are sent.
const answer = async (jobs, results) => {
	for (const [at, job] of jobs.entries()) {
		if (at % ANSWERS_PER_TURN === 0) await nextTurn()
		job.resolve(results[at])
	}
}

const waitedMs = job => performance.now() - job.since

/**
 * Turns `runBatch(items) → results` into a function of one item. A batch is whatever is waiting when
 * the last one ends, so a lone item never waits for company. `runBatch` must be safe to repeat: if
 * it fails, its items run again one by one, so that a bad one cannot fail its neighbours.
 *
 * An item that has waited too long for its turn is refused as busy, and never runs. When the database is
 * away, all that are waiting fail together.
 */
export const createBatcher = runBatch => {
	const waiting = []
	let isDraining = false

	const run = async jobs => {
		try {
			void answer(jobs, await runBatch(jobs.map(job => job.item)))
		} catch (error) {
			if (error instanceof DatabaseAway) throw error
			if (jobs.length === 1) return jobs[0].reject(error)
			for (const job of jobs) {
				if (waitedMs(job) > LONGEST_WAIT_MS) job.reject(error)
				else await run([job]).catch(away => job.reject(away))
			}
		}
	}

	const nextBatch = () => {
		while (waiting.length && waitedMs(waiting[0]) > LONGEST_WAIT_MS) waiting.shift().reject(bankBusy())
		return waiting.splice(0, MOST_PER_BATCH)
	}

	const drain = async () => {
		for (let jobs = nextBatch(); jobs.length; jobs = nextBatch()) {
			batchStarts.publish({ waitedMs: waitedMs(jobs[0]) })
			try {
				await run(jobs)
			} catch (away) {
				for (const job of [...jobs, ...waiting.splice(0)]) job.reject(away)
			}
		}
		isDraining = false
	}

	return item =>
		new Promise((resolve, reject) => {
			if (waiting.length >= MOST_WAITING) throw bankBusy()
			waiting.push({ item, resolve, reject, since: performance.now() })
			if (isDraining) return
			isDraining = true
			setImmediate(drain)
		})
}
