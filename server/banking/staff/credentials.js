import { digest, randomSecret } from '../../platform/secrets.js'
import { SetupError } from '../../platform/setupError.js'

export const STAFF_ROLES = ['advisor', 'core']

/**
 * Creates an advisor's or the core system's credentials and returns the secret, which is stored
 * only as a digest. It is an advisor's password, and the core system's bearer token.
 */
export const addStaff = async (db, { username, name = username, role, secret = randomSecret(), now }) => {
	await db
		.insertInto('staff')
		.values({ id: crypto.randomUUID(), username, name, role, secretHash: digest(secret), createdAt: now })
		.onConflict(conflict => conflict.column('username').doNothing())
		.returning('id')
		.executeTakeFirstOrThrow(() => new SetupError(`The username ${username} is taken.`))
	return secret
}

/** The member of staff with this role and secret, or undefined. */
export const findStaff = (db, role, secret) =>
	db
		.selectFrom('staff')
		.select(['id', 'username', 'name'])
		.where('role', '=', role)
		.where('secretHash', '=', digest(secret))
		.executeTakeFirst()
