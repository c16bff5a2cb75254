import { sql } from 'kysely'
import { parsePhone } from '../../../rules/phone.js'
import { withoutSeparators } from '../../../rules/text.js'

// Unknown numbers cost nothing to come by, so only this many may wait at the desk at once. Foreign
// ones have a bound of their own, and cannot take the place of a borrowed Mexican phone.
export const MOST_UNIDENTIFIED = { mexican: 200, foreign: 20 }

// Some carriers drop the plus sign.
const FOREIGN = /^(?:\+|00|(?=\d{11}))(?!52)([1-9]\d{7,14})$/

/**
 * Reads a sender as `{phone, origin}`: ten digits if `mexican`, and `+…` if `foreign`. A name or a
 * short code cannot be called back, and gives undefined.
 */
export const readSender = from => {
	const { value } = parsePhone(from)
	if (value) return { phone: value, origin: 'mexican' }
	const digits = FOREIGN.exec(withoutSeparators(from))?.[1]
	return digits && { phone: `+${digits}`, origin: 'foreign' }
}

const hasRoom = async (db, { phone, origin }) => {
	const { count } = await db
		.selectFrom('supportRequests')
		.select(db.fn.countAll().as('count'))
		.where('status', '=', 'open')
		.where('unidentifiedPhone', '<>', phone)
		.where('unidentifiedPhone', origin === 'foreign' ? 'like' : 'not like', '+%')
		.executeTakeFirstOrThrow()
	return count < MOST_UNIDENTIFIED[origin]
}

/**
 * Finds and locks whom a sender's request belongs to: `{customerId}`, or `{unidentifiedPhone}`.
 * Undefined for an unknown number that the desk has no room for.
 */
export const lockRequester = async (books, sender) => {
	const known = await books.db
		.selectFrom('customers')
		.select('id')
		.where('phone', '=', sender.phone)
		.executeTakeFirst()
	if (known) {
		await books.lockCustomers([known.id])
		return { customerId: known.id }
	}
	await sql`select pg_advisory_xact_lock(hashtext('unidentified callbacks'))`.execute(books.db)
	return (await hasRoom(books.db, sender)) ? { unidentifiedPhone: sender.phone } : undefined
}
