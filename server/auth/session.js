import { TOKEN_DAYS } from '../../rules/access.js'
import { DAY_MS } from '../../rules/calendar.js'
import { unauthorized } from '../http/refusal.js'
import { digest, pinCheckFor, randomSecret } from './secrets.js'

/** The columns that leave a customer with no token. */
export const SIGNED_OUT = { tokenHash: null, tokenPinCheck: null, tokenExpiresAt: null }

/** Issues a token, which ends her earlier one. Biometrics go off, since this may be another phone. */
export const startSession = async (bank, db, customerId, pin) => {
	const token = randomSecret()
	await db
		.updateTable('customers')
		.set({
			tokenHash: digest(token),
			tokenPinCheck: pinCheckFor(bank.config, token, pin),
			tokenExpiresAt: new Date(+bank.clock.now() + TOKEN_DAYS * DAY_MS),
			biometricEnabled: false,
		})
		.where('id', '=', customerId)
		.execute()
	return token
}

/** The token in a request's `Authorization` header. Throws a 401 without one. */
export const bearerToken = request => {
	const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
	if (!token) throw unauthorized()
	return token
}

/** The customer who holds a token. Throws a 401 if nobody does. */
export const authenticate = (bank, token) =>
	bank.db
		.selectFrom('customers')
		.selectAll()
		.where('tokenHash', '=', digest(token))
		.where('tokenExpiresAt', '>', bank.clock.now())
		.executeTakeFirstOrThrow(unauthorized)
