import { createdOrRepeated, pageOf, sendCreated } from '../http/fields.js'
import { newestFirst, pageQuery, toPage } from '../http/paging.js'
import { once } from './once.js'

/**
 * Declares a call that makes one record. `create(books, request)` returns its id, and runs once for
 * each key. `read(id)` gives the answer, so a repeat gets the record as it stands now.
 */
export const declareCreation = (app, bank, path, { record, create, read, ...schema }) =>
	app.post(path, { schema: { ...schema, response: createdOrRepeated(record) } }, async (request, reply) => {
		const { id, created } = await once(bank, request, books => create(books, request))
		return sendCreated(reply, { record: await read(id), created })
	})

/** Declares a paged list of `table`, newest first. `filters` gives a schema for each column that can be matched. */
export const declareList = (app, bank, path, { summary, table, record, filters, by = 'createdAt', view }) =>
	app.get(
		path,
		{
			schema: {
				summary,
				// Strict, so that a misspelt filter is refused rather than answered with somebody else's record.
				querystring: filters.partial().extend(pageQuery.shape).strict(),
				response: { 200: pageOf(record) },
			},
		},
		async ({ query: { cursor, limit, ...wanted } }) => {
			const matching = bank.db
				.selectFrom(table)
				.selectAll()
				.where(row => row.and(wanted))
			return toPage(await newestFirst(matching, by, { cursor, limit }).execute(), by, { limit }, view)
		},
	)
