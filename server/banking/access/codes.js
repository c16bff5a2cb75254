import { sql } from 'kysely'
import { addMinutes } from '../../../rules/calendar.js'
import { inTransaction } from '../../platform/db/kysely.js'
import { Refusal } from '../../platform/refusal.js'
import { peppered, randomDigits } from '../../platform/secrets.js'
import { deliverText, queueText } from '../sms/outbox.js'

const CODE_MINUTES = 5
const CODE_TRIES = 5
const WINDOW_MINUTES = 15
const CODES_PER_WINDOW = 5

export const wrongCode = () =>
	new Refusal(401, 'wrong_code', 'That code is wrong or has expired', { field: 'code' })

const hashCode = (context, challengeId, code) => peppered(context.config, `code:${challengeId}:${code}`)

const hasRoom = async (db, column, value, now) => {
	const { count } = await db
		.selectFrom('oneTimeCodes')
		.select(db.fn.countAll().as('count'))
		.where(column, '=', value)
		.where('createdAt', '>', addMinutes(now, -WINDOW_MINUTES))
		.executeTakeFirstOrThrow()
	return count < CODES_PER_WINDOW
}

/**
 * Texts a one-time code to `phone` and returns the id of its challenge. Without a phone it sends
 * nothing and answers alike, limit included, so the caller cannot tell who is a customer.
 */
export const issueCode = async (context, { purpose, identifier, phone, customerId }) => {
	const id = crypto.randomUUID()
	const code = randomDigits(6)
	const now = context.clock.now()

	const text = await inTransaction(context.db, async db => {
		// One lock for each limit. The phone's always comes last, so they cannot deadlock.
		for (const key of new Set([identifier, phone ?? identifier]))
			await sql`select pg_advisory_xact_lock(hashtext(${`code:${key}`}))`.execute(db)
		if (!(await hasRoom(db, 'identifier', identifier, now))) {
			throw new Refusal(429, 'too_many_codes', 'Too many codes. Try again in 15 minutes')
		}
		const sentTo = phone && (await hasRoom(db, 'phone', phone, now)) ? phone : null
		await db
			.insertInto('oneTimeCodes')
			.values({
				id,
				purpose,
				identifier,
				phone: sentTo,
				customerId,
				codeHash: hashCode(context, id, code),
				createdAt: now,
			})
			.execute()
		if (!sentTo) return undefined
		const body = `Tu codigo de ${context.config.bankName} es ${code}. Vence en ${CODE_MINUTES} minutos. No lo compartas: nunca te lo pediremos.`
		return queueText(db, { phone: sentTo, body, now, minutes: CODE_MINUTES })
	})

	if (text) deliverText(context, text)
	return id
}

/** The challenge, if `code` is its code. A wrong code uses up a try; a right one is not spent yet. */
export const checkCode = async (context, { purpose, challengeId, code }) => {
	const codeHash = hashCode(context, challengeId, code)
	const challenge = await context.db
		.updateTable('oneTimeCodes')
		.set({ tries: sql`tries + (code_hash <> ${codeHash})::int` })
		.where('id', '=', challengeId)
		.where('purpose', '=', purpose)
		.where('phone', 'is not', null)
		.where('spent', '=', false)
		.where('tries', '<', CODE_TRIES)
		.where('createdAt', '>', addMinutes(context.clock.now(), -CODE_MINUTES))
		.returningAll()
		.executeTakeFirst()
	if (challenge?.codeHash !== codeHash) throw wrongCode()
	return challenge
}

/** Spends a checked code. Of two requests that race for it, one is refused. */
export const spendCode = (db, challenge) =>
	db
		.updateTable('oneTimeCodes')
		.set({ spent: true })
		.where('id', '=', challenge.id)
		.where('spent', '=', false)
		.returning('id')
		.executeTakeFirstOrThrow(wrongCode)

/** Deletes the codes that no limit counts any more. */
export const forgetOldCodes = context =>
	context.db
		.deleteFrom('oneTimeCodes')
		.where('createdAt', '<', addMinutes(context.clock.now(), -WINDOW_MINUTES))
		.execute()
