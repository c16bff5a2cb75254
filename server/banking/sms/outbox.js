import { addMinutes } from '../../../rules/calendar.js'
import { toAscii } from '../../../rules/text.js'
import { claimDue } from '../../platform/db/claimDue.js'

// Longer than a gateway call may take, so that a sweep never repeats one that is under way.
const RETRY_MS = 15_000

/**
 * Stores a text in the caller's transaction. Pass the result to `deliverText` after the commit. It
 * is retried for `minutes`, and goes as ASCII, which fits 160 characters in a segment rather than 70.
 */
export const queueText = (db, { phone, body, now, minutes }) =>
	db
		.insertInto('outgoingTexts')
		.values({
			id: crypto.randomUUID(),
			phone,
			body: toAscii(body),
			nextAttemptAt: new Date(+now + RETRY_MS),
			expiresAt: addMinutes(now, minutes),
		})
		.returningAll()
		.executeTakeFirstOrThrow()

const send = async (context, text) => {
	if (text.expiresAt > context.clock.now()) await context.smsGateway.send(text)
	await context.db.deleteFrom('outgoingTexts').where('id', '=', text.id).execute()
}

/** Hands a queued text to the gateway in the background. If that fails, a sweep tries again. */
export const deliverText = (context, text) => context.background.run('sending a text', send(context, text))

/** Retries the texts that are due. */
export const sweepTexts = async context => {
	const now = context.clock.now()
	const texts = await claimDue(context.db, 'outgoingTexts', now, new Date(+now + RETRY_MS))
	await Promise.all(texts.map(text => deliverText(context, text)))
}
