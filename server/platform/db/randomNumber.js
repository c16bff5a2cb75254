const DRAWS = 10

/** Inserts a row that carries a random number, calling `draw` again if that number is taken. */
export const insertWithRandomNumber = async (db, table, draw) => {
	for (let attempt = 0; attempt < DRAWS; attempt++) {
		const row = await db
			.insertInto(table)
			.values(await draw())
			.onConflict(conflict => conflict.doNothing())
			.returningAll()
			.executeTakeFirst()
		if (row) return row
	}
	throw new Error(`No free number in ${table} after ${DRAWS} draws`)
}
