import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import { z } from 'zod'
import { RefusalBody } from '../../api/http/fields.js'
import { Refusal } from '../../platform/refusal.js'

const DATABASE_WAIT_MS = 2000

const answers = db =>
	Promise.race([sql`select 1`.execute(db), sleep(DATABASE_WAIT_MS, false, { ref: false })]).catch(() => false)

/** `/ready`, for a load balancer. Kannel and the switch do not count: their work waits in the database. */
export const readinessRoutes = async (app, { context }) => {
	app.get(
		'/ready',
		{
			schema: {
				summary: 'Whether this process can reach its database',
				response: { 200: z.object({ ok: z.boolean() }), 503: RefusalBody },
			},
		},
		async () => {
			if (await answers(context.db)) return { ok: true }
			throw new Refusal(503, 'not_ready', 'The database is not answering')
		},
	)
}
