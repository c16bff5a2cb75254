import { addMinutes } from '../../rules/calendar.js'
import { toAscii } from '../../rules/text.js'
import { claimDue } from '../db/claimDue.js'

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

const send = async (bank, text) => {
	if (text.expiresAt > bank.clock.now()) await bank.smsGateway.send(text)
	await bank.db.deleteFrom('outgoingTexts').where('id', '=', text.id).execute()
}

/** Hands a queued text to the gateway in the background. If that fails, a sweep tries again. */
export const deliverText = (bank, text) => bank.background.run('sending a text', send(bank, text))

/** Retries the texts that are due. */
export const sweepTexts = async bank => {
	const now = bank.clock.now()
	const texts = await claimDue(bank.db, 'outgoingTexts', now, new Date(+now + RETRY_MS))
	await Promise.all(texts.map(text => deliverText(bank, text)))
}
