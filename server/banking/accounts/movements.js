import { sql } from 'kysely'
import { MOVEMENT_KINDS } from '../../../rules/movementKinds.js'
import { newestFirst, toPage, withinDates } from '../../platform/db/paging.js'

const SIDES = { in: 'creditAccountId', out: 'debitAccountId' }

const REVERSAL_OF = sql`case when kind = 'reversal' then
	(select reversed_id from reversals where reversal_id = entries.id) end`.as('reversalOf')

const REVERSED_AT =
	sql`(select undoing.posted_at from reversals join entries undoing on undoing.id = reversal_id
	where reversed_id = entries.id)`.as('reversedAt')

const movementView = accountId => entry => {
	const incoming = entry.creditAccountId === accountId
	const counterparty = incoming ? entry.creditLabel : entry.debitLabel
	return {
		...entry,
		accountId,
		amountCents: incoming ? entry.amountCents : -entry.amountCents,
		counterparty,
		description: counterparty ?? MOVEMENT_KINDS[entry.kind].label[0],
		// The operation behind an incoming transfer is the sender's, and stays hers.
		operationId: incoming && entry.kind === 'transfer_internal' ? null : entry.operationId,
	}
}

/** One page of an account's movements. Each direction has its own index; together they are merged. */
export const listMovements = async (db, accountId, { from, to, direction, ...page }) => {
	const side = column => {
		const query = db
			.selectFrom('entries')
			.selectAll()
			.select([REVERSAL_OF, REVERSED_AT])
			.where(column, '=', accountId)
		return newestFirst(withinDates(query, 'postedAt', { from, to }), 'postedAt', page)
	}
	const both = () => {
		const [credits, debits] = Object.values(SIDES).map(column =>
			db.selectFrom(side(column).as('side')).selectAll(),
		)
		return newestFirst(credits.unionAll(debits), 'postedAt', { limit: page.limit })
	}
	const entries = await (direction ? side(SIDES[direction]) : both()).execute()
	return toPage(entries, 'postedAt', page, movementView(accountId))
}
