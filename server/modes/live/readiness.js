import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import { z } from 'zod'
import { RefusalBody } from '../../api/http/fields.js'
import { DISK_FULL } from '../../platform/db/outages.js'
import { Refusal } from '../../platform/refusal.js'

const DATABASE_WAIT_MS = 2000
// A full disk may still find the probe one page, so a request's word for it counts too, for this long.
const FULL_DISK_MS = 10_000

// The table is emptied at each commit, so every probe needs a new page of disk. A standby refuses it too.
const WRITE_A_PAGE = sql`
	create temporary table if not exists readiness (ok boolean) on commit delete rows;
	insert into readiness values (true)`

/** Adds `/ready`, for a load balancer. Kannel and the switch do not count: their work waits in the database. */
export const addReadiness = (app, { db }) => {
	let fullUntil = 0
	app.addHook('onError', async (request, reply, error) => {
		if (error.code === DISK_FULL) fullUntil = performance.now() + FULL_DISK_MS
	})

	// Callers share the probe that is under way, so it never takes more than one connection.
	let probe
	const canWrite = () => {
		probe ??= WRITE_A_PAGE.execute(db)
			.catch(() => false)
			.finally(() => (probe = undefined))
		return Promise.race([probe, sleep(DATABASE_WAIT_MS, false, { ref: false })])
	}

	app.get(
		'/ready',
		{
			schema: {
				summary: 'Whether this process can write to its database',
				response: { 200: z.object({ ok: z.boolean() }), 503: RefusalBody },
			},
		},
		async () => {
			if (performance.now() >= fullUntil && (await canWrite())) return { ok: true }
			throw new Refusal(503, 'not_ready', 'The database is not taking writes')
		},
	)
}
