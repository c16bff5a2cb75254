import { TOKEN_DAYS } from '../../../rules/access.js'
import { DAY_MS } from '../../../rules/calendar.js'
import { notFound, unauthorized } from '../../platform/refusal.js'
import { digest, pinCheckFor, randomSecret } from '../../platform/secrets.js'

/** The columns that leave a customer with no token. */
export const SIGNED_OUT = { tokenHash: null, tokenPinCheck: null, tokenExpiresAt: null }

/** Issues a token, which ends her earlier one. Biometrics go off, since this may be another phone. */
export const startSession = async (context, db, customerId, pin) => {
	const token = randomSecret()
	await db
		.updateTable('customers')
		.set({
			tokenHash: digest(token),
			tokenPinCheck: pinCheckFor(context.config, token, pin),
			tokenExpiresAt: new Date(+context.clock.now() + TOKEN_DAYS * DAY_MS),
			biometricEnabled: false,
		})
		.where('id', '=', customerId)
		.execute()
	return token
}

/** The customer who holds a token. Throws a 401 if nobody does. */
export const authenticate = (context, token) =>
	context.db
		.selectFrom('customers')
		.selectAll()
		.where('tokenHash', '=', digest(token))
		.where('tokenExpiresAt', '>', context.clock.now())
		.executeTakeFirstOrThrow(unauthorized)

/** For each token, whether anybody holds it. */
export const whichAreSignedIn = async (context, tokens) => {
	const hashes = tokens.map(digest)
	const holders = await context.db
		.selectFrom('customers')
		.select('tokenHash')
		.where('tokenHash', 'in', hashes)
		.where('tokenExpiresAt', '>', context.clock.now())
		.execute()
	const held = new Set(holders.map(({ tokenHash }) => tokenHash))
	return hashes.map(hash => held.has(hash))
}

/** Ends a token, if anybody still holds it. */
export const endSession = (context, token) =>
	context.db.updateTable('customers').set(SIGNED_OUT).where('tokenHash', '=', digest(token)).execute()

/** Freezes her access, which signs her out and refuses her sign-in, or unfreezes it. Returns the customer. */
export const setFrozen = (db, customerId, frozen) =>
	db
		.updateTable('customers')
		.set({ frozen, ...(frozen && SIGNED_OUT) })
		.where('id', '=', customerId)
		.returningAll()
		.executeTakeFirstOrThrow(() => notFound())
