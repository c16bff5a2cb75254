import { sql } from 'kysely'
import { listAccounts } from '../accounts/list.js'
import { operationView } from '../operations/view.js'

// Older ones take their place as she sees these.
const MOST_SHOWN = 100

// Spelled as in the partial indexes `needs_attention` and `one_open_per_customer`, so that they are used.
const attentionOf = (db, customerId) =>
	db
		.selectFrom('operations')
		.where('customerId', '=', customerId)
		.where(sql`(status = 'pending' or unseen)`)

const callbackOf = (db, customerId) =>
	db
		.selectFrom('supportRequests')
		.where('customerId', '=', customerId)
		.where(sql`kind = 'callback' and status = 'open'`)

/** Where she stands. Most visits have nothing waiting, and one statement finds that out. */
export const readHome = async (context, customerId) => {
	const asOf = context.clock.now()
	const [operations, callbacks] = [attentionOf, callbackOf].map(of => of(context.db, customerId))
	const { hasAttention, hasCallback } = await context.db
		.selectNoFrom(({ exists }) => [
			exists(operations.select('id')).as('hasAttention'),
			exists(callbacks.select('id')).as('hasCallback'),
		])
		.executeTakeFirstOrThrow()

	const newest = operations.selectAll().orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(MOST_SHOWN)
	return {
		asOf,
		attention: hasAttention ? (await newest.execute()).map(operationView) : [],
		callback: (hasCallback && (await callbacks.selectAll().executeTakeFirst())) || null,
		// Last, so that a hold never shows without the pending operation that explains it.
		accounts: await listAccounts(context, customerId),
	}
}
