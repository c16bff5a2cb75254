import { sql } from 'kysely'

/** More than a person writes while she waits. Past it, the oldest but the first makes room. */
export const MOST_TEXTS = 200

/** Adds a text to a locked request. Its `body` has been through `hideSecrets`. */
export const addText = async ({ db, now }, request, { sender, body }) => {
	await db
		.insertInto('supportTexts')
		.values({ requestId: request.id, sender, body, receivedAt: now })
		.execute()
	await sql`
		with its as (select position from support_texts where request_id = ${request.id})
		delete from support_texts
		where position in (select position from its order by position desc offset ${MOST_TEXTS - 1})
			and position > (select min(position) from its)`.execute(db)
}

/** A request's texts, oldest first, as `RequestText` describes them. */
export const textsOf = (db, request) =>
	db
		.selectFrom('supportTexts')
		.select(['sender as from', 'body as text', 'receivedAt'])
		.where('requestId', '=', request.id)
		.orderBy('position')
		.execute()
