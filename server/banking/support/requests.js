import { randomInt } from 'node:crypto'
import { v7 as timeOrderedId } from 'uuid'
import { insertWithRandomNumber } from '../../platform/db/randomNumber.js'
import { randomDigits } from '../../platform/secrets.js'

// Letters that are not mistaken for a digit when read, or for each other when said over the phone.
const LETTERS = 'ACEFHJKLMPRTUWX'
const randomLetter = () => LETTERS[randomInt(LETTERS.length)]

/** Like `KR-4821`. Never six digits in a row, which a phone would offer as a sign-in code. */
const randomReference = () => `${randomLetter()}${randomLetter()}-${randomDigits(4)}`

/** Locks and returns the request that has these column values, or undefined. */
export const lockRequest = (db, match) =>
	db
		.selectFrom('supportRequests')
		.selectAll()
		.where(row => row.and(match))
		.forNoKeyUpdate()
		.executeTakeFirst()

/** Stores an open request. The caller holds the requester's lock, and has found none open. */
export const insertRequest = (db, columns) =>
	insertWithRandomNumber(db, 'supportRequests', () => ({
		id: timeOrderedId(),
		reference: randomReference(),
		status: 'open',
		...columns,
	}))

/** Stores those of `changes` that are not undefined, and returns the request as it then is. */
export const amendRequest = (db, request, changes) =>
	Object.values(changes).every(value => value === undefined)
		? request
		: db
				.updateTable('supportRequests')
				.set(changes)
				.where('id', '=', request.id)
				.returningAll()
				.executeTakeFirstOrThrow()

export const UNCLAIMED = { claimedBy: null, claimedUntil: null }

/** The changes that end a request as `contacted` or `closed`. */
export const ending = (status, now) => ({ ...UNCLAIMED, status, endedAt: now })

/** Applies an action's `changes` to a locked request, and records who took it and when. */
export const recordAction = async (db, request, { action, advisorId, at, changes }) => {
	await db.insertInto('supportActions').values({ requestId: request.id, action, advisorId, at }).execute()
	return amendRequest(db, request, changes)
}
