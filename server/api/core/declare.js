import { once } from '../../banking/core/once.js'
import { pageQuery, readPage } from '../../platform/db/paging.js'
import { createdOrRepeated, pageOf, sendCreated } from '../http/fields.js'

/** A request as `once` compares it. The form of `call` is stored in fingerprints, and must not change. */
export const keyedCall = ({ routeOptions, params, body: { idempotencyKey, ...content } }) => ({
	idempotencyKey,
	call: [routeOptions.url, params, content],
})

/**
 * Declares a call that makes one record. `create(books, request)` returns its id, and runs once for
 * each key. `read(id)` gives the answer, so a repeat gets the record as it stands now.
 */
export const declareCreation = (app, context, path, { record, create, read, ...schema }) =>
	app.post(path, { schema: { ...schema, response: createdOrRepeated(record) } }, async (request, reply) => {
		const { id, created } = await once(context, keyedCall(request), books => create(books, request))
		return sendCreated(reply, { record: await read(id), created })
	})

/** Declares a paged list of `table`, newest first. `filters` gives a schema for each column that can be matched. */
export const declareList = (app, context, path, { summary, table, record, filters, by, view }) =>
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
		({ query: { cursor, limit, ...match } }) =>
			readPage(context.db, table, { match, by, page: { cursor, limit }, view }),
	)
