import { sql } from 'kysely'
import groupBy from 'lodash/groupBy.js'
import keyBy from 'lodash/keyBy.js'
import { gathered } from '../../platform/batcher.js'
import { keyIs, prepared } from '../../platform/db/prepared.js'
import { accountList, accountsWhere, listAccounts } from '../accounts/list.js'
import { operationView } from '../operations/view.js'

// Older ones take their place as she sees these.
const MOST_SHOWN = 100

// Spelled as in the partial indexes `needs_attention` and `one_open_per_customer`, so that they are used.
const NEEDS_ATTENTION = `(status = 'pending' or unseen)`
const IS_OPEN = `status = 'open'`

const hasAny = (table, condition) =>
	`(select true from ${table} where ${keyIs('customer_id', 'r.id')} and ${condition} order by customer_id limit 1)`

const readGlances = prepared(`
	select waiting.*, account.*
	from (
		select r.id as "of", ${hasAny('operations', NEEDS_ATTENTION)} as "hasAttention",
			${hasAny('support_requests', IS_OPEN)} as "hasRequest"
		from unnest($1::uuid[]) r(id) offset 0
	) waiting
	left join lateral (${accountsWhere('customer_id = waiting."of"')} offset 0) account on true`)

/** Her accounts, and whether anything waits for her. For most visits this one statement is all of Home. */
const glanceAt = gathered(async ({ db }, customerIds) => {
	const rows = groupBy(await readGlances(db, [...new Set(customerIds)]), 'of')
	return customerIds.map(id => rows[id])
})

const hers = (db, table, customerId, condition) =>
	db.selectFrom(table).selectAll().where('customerId', '=', customerId).where(sql.raw(condition))

const readAttention = async (db, customerId) => {
	const waiting = hers(db, 'operations', customerId, NEEDS_ATTENTION)
	const newest = waiting.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(MOST_SHOWN)
	return (await newest.execute()).map(operationView)
}

const readOpenRequests = (db, customerId) => hers(db, 'supportRequests', customerId, IS_OPEN).execute()

/** Where she stands. */
export const readHome = async (context, customerId) => {
	const asOf = context.clock.now()
	const rows = await glanceAt(context, customerId)
	const [{ hasAttention, hasRequest, id: hasAccounts }] = rows
	const open = hasRequest ? keyBy(await readOpenRequests(context.db, customerId), 'kind') : {}
	return {
		asOf,
		attention: hasAttention ? await readAttention(context.db, customerId) : [],
		callback: open.callback ?? null,
		deletion: open.data_deletion ?? null,
		// Read again after her operations, so that a hold never shows without the pending one that explains it.
		accounts: hasAttention
			? await listAccounts(context, customerId)
			: accountList(hasAccounts ? rows : [], asOf),
	}
}
