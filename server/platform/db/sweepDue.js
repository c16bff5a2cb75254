// Processes that sweep together get different rows, and no lock is held while they work on them.
const claim = (db, { table, match = {} }, { dueBy, retryAt, most }) =>
	db
		.with(
			cte => cte('due').materialized(),
			query =>
				query
					.selectFrom(table)
					.select('id')
					.where(row => row.and(match))
					.where('nextAttemptAt', '<=', dueBy)
					.orderBy('nextAttemptAt')
					.limit(most)
					.forUpdate()
					.skipLocked(),
		)
		.updateTable(table)
		.set({ nextAttemptAt: retryAt })
		.where('id', 'in', query => query.selectFrom('due').select('id'))
		.returningAll()
		.execute()

/**
 * Runs `attempt(row)` for each row of a `queue` whose `nextAttemptAt` has come, having put that off until
 * `queue.retryAt(now)`. The queue is the rows of `queue.table` with the values in `queue.match`.
 *
 * At most `queue.atOnce` attempts are under way, and one that hangs holds only its own place. An attempt
 * never rejects: it resolves to nothing if it failed. The sweep ends early when as many fail in a row,
 * since the other side is then down, and when the process is stopping.
 */
export const sweepDue = async ({ db, clock, background }, queue, attempt) => {
	const dueBy = clock.now()
	const running = new Set()
	let failuresInARow = 0

	const start = row => {
		const attempted = attempt(row).then(result => {
			running.delete(attempted)
			failuresInARow = result ? 0 : failuresInARow + 1
		})
		running.add(attempted)
	}

	try {
		while (!background.isStopping() && failuresInARow < queue.atOnce) {
			const most = queue.atOnce - running.size
			const rows = await claim(db, queue, { dueBy, retryAt: queue.retryAt(clock.now()), most })
			rows.forEach(start)
			if (rows.length < most) break
			// A claim is a commit, so it waits until there is room for several rows.
			while (running.size > queue.atOnce * 0.75) await Promise.race(running)
		}
	} finally {
		await Promise.all(running)
	}
}
