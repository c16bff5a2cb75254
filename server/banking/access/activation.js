import { sql } from 'kysely'
import { ACTIVATION_CODE_LENGTH } from '../../../rules/access.js'
import { addMinutes } from '../../../rules/calendar.js'
import { Refusal } from '../../platform/refusal.js'
import { hashPin, peppered, randomDigits, sameHash } from '../../platform/secrets.js'
import { checkSignInCode, signInIf } from './signIn.js'

const HOURS = 72
const TRIES = 5

const hashCode = (context, customerId, code) => peppered(context.config, `activation:${customerId}:${code}`)

/**
 * Makes the code with which she chooses a first or a forgotten PIN, in place of any earlier one. It
 * must be handed over in person, since a thief may hold her SIM. `db` may be a transaction.
 */
export const issueActivationCode = async (context, db, customerId) => {
	const code = randomDigits(ACTIVATION_CODE_LENGTH)
	const expiresAt = addMinutes(context.clock.now(), HOURS * 60)
	const columns = { codeHash: hashCode(context, customerId, code), tries: 0, expiresAt }
	await db
		.insertInto('activationCodes')
		.values({ customerId, ...columns })
		.onConflict(conflict => conflict.column('customerId').doUpdateSet(columns))
		.execute()
	return { code, expiresAt }
}

/** Counts a try at her activation code, and spends it if the try is right. */
const redeem = async (context, books, customerId, code) => {
	const issued = await books.db
		.updateTable('activationCodes')
		.set({ tries: sql`tries + 1` })
		.where('customerId', '=', customerId)
		.where('tries', '<', TRIES)
		.where('expiresAt', '>', books.now)
		.returning('codeHash')
		.executeTakeFirst()
	if (!issued || !sameHash(issued.codeHash, hashCode(context, customerId, code))) return false
	await books.db.deleteFrom('activationCodes').where('customerId', '=', customerId).execute()
	return true
}

/** Sets her PIN, lifts any lock-out and signs her in, given the texted code and the activation code. */
export const activate = async (context, { challengeId, code, activationCode, pin }) => {
	const challenge = await checkSignInCode(context, { challengeId, code })
	const pinHash = await hashPin(context.config, pin)

	return signInIf(context, challenge, pin, async (books, customer) => {
		if (!(await redeem(context, books, customer.id, activationCode))) {
			return new Refusal(401, 'wrong_activation_code', 'That activation code is wrong, used or expired', {
				field: 'activationCode',
			})
		}
		await books.db.updateTable('customers').set({ pinHash }).where('id', '=', customer.id).execute()
		books.amend(customer, { failedPinCount: 0, lockedUntil: null })
	})
}
