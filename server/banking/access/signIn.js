import { commitThenRefuse, withBooks } from '../../ledger/books.js'
import { Refusal } from '../../platform/refusal.js'
import { hashPin, sameHash } from '../../platform/secrets.js'
import { checkCode, issueCode, spendCode, wrongCode } from './codes.js'
import { countPinTry } from './pinCheck.js'
import { startSession } from './session.js'

const PURPOSE = 'sign_in'

/** Texts a sign-in code to the customer with this phone or customer number, if there is one. */
export const requestSignInCode = async (context, identifier) => {
	const customer = await context.db
		.selectFrom('customers')
		.select(['id', 'phone'])
		.where(row => row.or({ phone: identifier, customerNumber: identifier }))
		.executeTakeFirst()
	return issueCode(context, {
		purpose: PURPOSE,
		identifier,
		phone: customer?.phone,
		customerId: customer?.id,
	})
}

/** The challenge from `requestSignInCode`, if `code` is its code. */
export const checkSignInCode = (context, { challengeId, code }) =>
	checkCode(context, { purpose: PURPOSE, challengeId, code })

/**
 * Spends a checked challenge for `{token, user}`, unless `secondFactor(books, customer)` returns a
 * refusal. That runs under her row lock, and what it counted stays counted.
 */
export const signInIf = (context, challenge, pin, secondFactor) =>
	withBooks(context, async books => {
		const [customer] = await books.lockCustomers([challenge.customerId])
		if (customer.phone !== challenge.phone) throw wrongCode()
		if (customer.frozen) throw new Refusal(403, 'access_frozen', 'Your access is paused. Call an advisor')
		const refusal = await secondFactor(books, customer)
		if (refusal) commitThenRefuse(refusal)

		await spendCode(books.db, challenge)
		const token = await startSession(context, books.db, customer.id, pin)
		return { token, user: { ...customer, biometricEnabled: false } }
	})

/** Exchanges a code and a PIN for a token. A wrong PIN does not spend the code. */
export const signIn = async (context, { challengeId, code, pin }) => {
	const challenge = await checkSignInCode(context, { challengeId, code })
	const { pinHash } = await context.db
		.selectFrom('customers')
		.select('pinHash')
		.where('id', '=', challenge.customerId)
		.executeTakeFirstOrThrow()
	if (!pinHash)
		throw new Refusal(409, 'activation_required', 'Choose your PIN with your activation code first')

	// The slow hash runs before the lock is taken; the verdict is reached under it.
	const offered = await hashPin(context.config, pin, pinHash)
	return signInIf(context, challenge, pin, (books, customer) =>
		countPinTry(books, customer, sameHash(customer.pinHash, offered)),
	)
}
