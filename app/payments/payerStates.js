/**
 * Where her one payment can stand, and what moves it: `TRANSITIONS[state][event]` is the next state. An
 * event that its state does not list changes nothing, which is all that a double tap or a late reply needs.
 *
 * Hers are `confirm`, `cancel`, `leave` (the review) and `see` (an ending). The rest are the vault's and the
 * bank's: `end` is its final word on the idempotency key, `deny` turns one attempt away and leaves the key
 * open (a wrong PIN, say), and `silence` is no usable answer. `stop` leads from anywhere to `stopped`.
 */
export const TRANSITIONS = {
	// Her screens are gone, so the vault and the token may be someone else's.
	stopped: { start: 'unread' },
	unread: {
		findNone: 'idle',
		findAnswered: 'abandoned',
		findUnanswered: 'unconfirmed',
		failToRead: 'unreadable',
	},
	// The vault may hold a payment that can still charge her. Only a new token rules that out.
	unreadable: {
		findNone: 'idle',
		findAnswered: 'abandoned',
		findUnanswered: 'unconfirmed',
		clear: 'cleared',
	},
	cleared: { see: 'idle' },

	idle: { confirm: 'sending' },

	// So far every attempt has been answered.
	sending: { end: 'ended', deny: 'denied', silence: 'unconfirmed', leave: 'unwatched' },
	// Nobody would see a denial, so the key is voided and the denial becomes its ending.
	unwatched: { end: 'ended', silence: 'unconfirmed' },
	denied: { confirm: 'sending', leave: 'abandoned' },
	// She knows that it was not made, so the key is voided without a word.
	abandoned: { end: 'ended', voidQuietly: 'idle' },

	// An attempt went unanswered, and only an ending settles that.
	unconfirmed: { end: 'ended', confirm: 'retrying', cancel: 'cancelling' },
	retrying: { end: 'ended', deny: 'unconfirmed', silence: 'unconfirmed' },
	cancelling: { end: 'ended', silence: 'unconfirmed' },

	// It stays in the vault, and stops the next payment, until she has seen how it ended.
	ended: { see: 'idle' },
}

const NOTHING_TO_SHOW = ['stopped', 'unread', 'idle', 'denied', 'abandoned']

/** Whether she must be shown the payment that the payer holds before she starts another. */
export const needsHer = state => !NOTHING_TO_SHOW.includes(state)

/** Whether the bank has yet to answer an attempt. */
export const isOnItsWay = state => ['sending', 'unwatched', 'retrying'].includes(state)

/** Whether an attempt went unanswered, and nobody knows yet what became of it. */
export const isUnconfirmed = state => ['unconfirmed', 'retrying', 'cancelling'].includes(state)

/** Whether the payer would take `event` now for the intent with this idempotency key. */
export const accepts = ({ state, intent }, event, key) =>
	event in TRANSITIONS[state] && (!intent || intent.key === key)
