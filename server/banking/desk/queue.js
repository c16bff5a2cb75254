import { sql } from 'kysely'
import groupBy from 'lodash/groupBy.js'
import keyBy from 'lodash/keyBy.js'
import { addMinutes, bankDate, startOfBankDate } from '../../../rules/calendar.js'
import { isLate, URGENT_MINUTES } from '../../../rules/help.js'
import { formatPhone } from '../../../rules/phone.js'
import { operationView } from '../operations/view.js'
import { isClaimed } from './actions.js'

// More than the unidentified requests that can be open, so those never hide every customer's.
const MOST_OPEN = 300
const MOST_ENDED = 30

const requests = db =>
	db
		.selectFrom('supportRequests as request')
		.leftJoin('customers', 'customers.id', 'request.customerId')
		.leftJoin('staff', 'staff.id', 'request.claimedBy')
		.selectAll('request')
		.select(['customers.name', 'customers.customerNumber', 'customers.phone', 'staff.name as claimedByName'])

const openRequests = (db, kind) =>
	requests(db)
		.select(sql`count(*) over ()`.as('total'))
		.where('request.status', '=', 'open')
		.where('request.kind', '=', kind)
		.orderBy('request.dueBy')
		.orderBy('request.id')
		.limit(MOST_OPEN)
		.execute()

const endedRequests = db =>
	requests(db)
		.where('request.endedAt', 'is not', null)
		.orderBy('request.endedAt', 'desc')
		.limit(MOST_ENDED)
		.execute()

const actionsOn = async (db, rows) =>
	groupBy(
		await db
			.selectFrom('supportActions')
			.leftJoin('staff', 'staff.id', 'supportActions.advisorId')
			.select(['requestId', 'action', 'at', 'staff.name as advisorName'])
			.where(sql`request_id = any(${rows.map(row => row.id)})`)
			.orderBy('position')
			.execute(),
		'requestId',
	)

const paymentsOf = async (db, rows) => {
	const ids = rows.map(row => row.operationId).filter(Boolean)
	const operations = await db
		.selectFrom('operations')
		.selectAll()
		.where(sql`id = any(${ids})`)
		.execute()
	return keyBy(operations.map(operationView), 'id')
}

/** Of today's callbacks, those that were contacted in time and those that ran past their due time. */
const todaysShare = (db, now) =>
	db
		.selectFrom('supportRequests')
		.select([
			sql`count(*) filter (where status = 'contacted' and ended_at <= due_by)`.as('inTime'),
			sql`count(*) filter (where coalesce(ended_at, ${now}) > due_by)`.as('late'),
		])
		.where('kind', '=', 'callback')
		.where('createdAt', '>=', startOfBankDate(bankDate(now)))
		.executeTakeFirstOrThrow()

const flagOf = (request, now) => {
	if (isLate(request, now)) return 'late'
	const isWaiting = request.kind === 'callback' && request.status === 'open'
	return isWaiting && now >= addMinutes(request.createdAt, URGENT_MINUTES) ? 'urgent' : null
}

const claimOf = (request, advisor, now) => {
	const isMine = request.claimedBy === advisor.id
	const lapsed = !isClaimed(request, now)
	return lapsed && !isMine
		? null
		: { advisorName: request.claimedByName, until: request.claimedUntil, isMine, lapsed }
}

const numberOf = request => {
	const phone = request.phone ?? request.unidentifiedPhone
	return phone.startsWith('+')
		? { phone, phoneLabel: phone }
		: { phone: `+52${phone}`, phoneLabel: formatPhone(phone) }
}

/** All that the desk shows to one advisor: open requests by due time, the last that ended, and today's share. */
export const readQueue = async ({ db, clock }, advisor) => {
	const now = clock.now()
	const [callbacks, deletions, ended, today] = await Promise.all([
		openRequests(db, 'callback'),
		openRequests(db, 'data_deletion'),
		endedRequests(db),
		todaysShare(db, now),
	])
	const rows = [...callbacks, ...deletions, ...ended]
	const [actions, payments] = await Promise.all([actionsOn(db, rows), paymentsOf(db, rows)])

	const view = request => ({
		...request,
		...numberOf(request),
		flag: flagOf(request, now),
		claim: claimOf(request, advisor, now),
		payment: payments[request.operationId] ?? null,
		actions: actions[request.id] ?? [],
	})
	const list = some => ({ items: some.map(view), total: some[0]?.total ?? some.length })
	return { advisor, now, today, callbacks: list(callbacks), deletions: list(deletions), ended: list(ended) }
}
