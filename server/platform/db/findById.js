import { notFound } from '../refusal.js'

/** The row of `table` with this id, whoever it belongs to. Throws a 404 if there is none. */
export const findById = (db, table, id) =>
	db
		.selectFrom(table)
		.selectAll()
		.where('id', '=', id)
		.executeTakeFirstOrThrow(() => notFound())
