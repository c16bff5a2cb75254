const ROWS_PER_SWEEP = 50

/**
 * Takes the rows of `table` whose `nextAttemptAt` has come, and puts that off until `retryAt`.
 * Processes that sweep together get different rows, and no lock is held while they work on them.
 */
export const claimDue = (db, table, now, retryAt) =>
	db
		.with(
			cte => cte('due').materialized(),
			query =>
				query
					.selectFrom(table)
					.select('id')
					.where('nextAttemptAt', '<=', now)
					.orderBy('nextAttemptAt')
					.limit(ROWS_PER_SWEEP)
					.forUpdate()
					.skipLocked(),
		)
		.updateTable(table)
		.set({ nextAttemptAt: retryAt })
		.where('id', 'in', query => query.selectFrom('due').select('id'))
		.returningAll()
		.execute()
