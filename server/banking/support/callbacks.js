import { addMinutes } from '../../../rules/calendar.js'
import { CALLBACK_MINUTES, isLate } from '../../../rules/help.js'
import { withBooks } from '../../ledger/books.js'
import { found } from '../../platform/refusal.js'
import { findOwn } from '../customers/findOwn.js'
import { amendRequest, ending, insertRequest, lockRequest, recordAction } from './requests.js'

const MOST_MESSAGES = 4

/** Her earlier texts and the new one, a line each. Undefined if that adds nothing, or there are enough. */
const withWords = (earlier, words) => {
	const lines = earlier?.split('\n') ?? []
	return words && !lines.includes(words) && lines.length < MOST_MESSAGES
		? [...lines, words].join('\n')
		: undefined
}

/**
 * Opens a callback for `requester`, which is `{customerId}` or `{unidentifiedPhone}`, or joins the one
 * that is open. Joining adds what is new in `about`, and past the due time it flags the request at
 * the desk. The caller holds the requester's lock.
 */
export const openOrJoinCallback = async ({ db, now }, requester, { channel, idempotencyKey, ...about }) => {
	const open = await lockRequest(db, { ...requester, kind: 'callback', status: 'open' })
	if (open) {
		const chasedAt = isLate(open, now) ? now : undefined
		return {
			record: await amendRequest(db, open, {
				...about,
				message: withWords(open.message, about.message),
				chasedAt,
			}),
			created: false,
		}
	}
	const record = await insertRequest(db, {
		...requester,
		...about,
		kind: 'callback',
		channel,
		idempotencyKey,
		createdAt: now,
		dueBy: addMinutes(now, CALLBACK_MINUTES),
	})
	return { record, created: true }
}

/** A tap in the app. It needs no PIN, so a lock-out does not stop it. */
export const requestCallback = (context, customer, { channel, idempotencyKey, topic, operationId }) =>
	withBooks(context, async books => {
		const requester = { customerId: customer.id }
		await books.lockCustomers([customer.id])
		const earlier = idempotencyKey && (await lockRequest(books.db, { ...requester, idempotencyKey }))
		if (earlier) return { record: earlier, created: false }

		if (operationId) await findOwn(books.db, 'operations', customer, operationId, 'operationId')
		return openOrJoinCallback(books, requester, {
			channel,
			idempotencyKey: idempotencyKey ?? undefined,
			topic: topic ?? (operationId ? 'payment' : undefined),
			operationId: operationId ?? undefined,
		})
	})

/** Closes her request at her wish. One that has already ended stays as it is. */
export const cancelRequest = (context, customer, id) =>
	withBooks(context, async ({ db, now }) => {
		const request = found(await lockRequest(db, { id, customerId: customer.id }))
		if (request.status !== 'open') return request
		const changes = { ...ending('closed', now), cancelled: true }
		return recordAction(db, request, { action: 'cancelled', at: now, changes })
	})
