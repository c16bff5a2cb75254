import { addMinutes } from '../../../rules/calendar.js'
import { withBooks } from '../../ledger/books.js'
import { found, Refusal, unlessRefused } from '../../platform/refusal.js'
import { ending, lockRequest, recordAction, UNCLAIMED } from '../support/requests.js'

// Short enough that a request whose advisor walked away can still be answered in time by another.
const CLAIM_MINUTES = 10

const CHANGES = {
	claimed: (now, advisor) => ({ claimedBy: advisor.id, claimedUntil: addMinutes(now, CLAIM_MINUTES) }),
	released: () => UNCLAIMED,
	no_answer: now => ({ ...UNCLAIMED, lastTriedAt: now }),
	contacted: now => ending('contacted', now),
	closed: now => ending('closed', now),
}

export const DESK_ACTIONS = Object.keys(CHANGES)

/** Whether a claim still keeps other advisors off a request. */
export const isClaimed = ({ claimedUntil }, now) => claimedUntil > now

const isRepeat = async (db, request, { action, advisor, now }) => {
	if (action === 'claimed') return request.claimedBy === advisor.id && isClaimed(request, now)
	const last = await db
		.selectFrom('supportActions')
		.select(['action', 'advisorId'])
		.where('requestId', '=', request.id)
		.orderBy('position', 'desc')
		.executeTakeFirst()
	return last?.action === action && last.advisorId === advisor.id
}

// A lapsed claim still lets its advisor record the outcome of a long call, unless another took it over.
const refusalOf = (request, { action, advisor, now }) => {
	if (request.status !== 'open') return new Refusal(409, 'request_ended', 'This request has already ended')
	if (request.kind === 'data_deletion' && (action === 'no_answer' || action === 'contacted')) {
		return new Refusal(422, 'not_a_callback', 'A deletion request can only be closed', { field: 'action' })
	}
	if (request.claimedBy === advisor.id) return undefined
	if (isClaimed(request, now)) return new Refusal(409, 'already_claimed', 'Another advisor has this request')
	return action === 'claimed' ? undefined : new Refusal(409, 'not_claimed', 'Claim this request first')
}

/** Takes one of `DESK_ACTIONS` on a request, and records it. Sent twice, it is taken once. */
export const act = (context, advisor, id, action) =>
	withBooks(context, async ({ db, now }) => {
		const request = found(await lockRequest(db, { id }))
		if (await isRepeat(db, request, { action, advisor, now })) return undefined
		unlessRefused(refusalOf(request, { action, advisor, now }))
		const changes = CHANGES[action](now, advisor)
		return recordAction(db, request, { action, advisorId: advisor.id, at: now, changes })
	})
