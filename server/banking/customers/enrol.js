import { insertWithRandomNumber } from '../../platform/db/randomNumber.js'
import { Refusal } from '../../platform/refusal.js'
import { hashPin, randomDigits } from '../../platform/secrets.js'
import { deposit, openAccount } from '../accounts/open.js'
import { openLoan } from '../loans/open.js'

const PRODUCT_NAMES = { savings: 'Cuenta de ahorro', insurance: 'Seguro de vida' }

const refuseTaken = async (db, field, value, code) => {
	if (value && (await db.selectFrom('customers').select('id').where(field, '=', value).executeTakeFirst()))
		throw new Refusal(409, code, 'This number belongs to another customer', { field })
}

const register = async (context, books, { customerNumber, name, phone, email, address, pin }) => {
	const pinHash = pin && (await hashPin(context.config, pin))
	return insertWithRandomNumber(books.db, 'customers', async () => {
		await refuseTaken(books.db, 'phone', phone, 'phone_taken')
		await refuseTaken(books.db, 'customerNumber', customerNumber, 'customer_number_taken')
		return {
			id: crypto.randomUUID(),
			customerNumber: customerNumber ?? randomDigits(8),
			name,
			phone,
			email,
			address,
			pinHash,
			createdAt: books.now,
		}
	})
}

/** Gives her a savings account, with any balance that it brings, or an insurance policy. */
export const addAccount = async (context, books, customer, wanted) => {
	const { type, productName = PRODUCT_NAMES[type], balanceCents, insurance } = wanted
	const account = await openAccount(context, books, customer, { type, productName, insurance })
	if (balanceCents) deposit(books, account, { amountCents: balanceCents, description: 'Saldo inicial' })
	return account
}

/**
 * Registers a customer with her `accounts` and `loans`, and returns her with all of them in
 * `accounts`. Without a `pin`, she chooses one with an activation code.
 */
export const enrolCustomer = async (context, books, { accounts = [], loans = [], ...identity }) => {
	const customer = await register(context, books, identity)
	const opened = []
	for (const account of accounts) opened.push(await addAccount(context, books, customer, account))
	for (const loan of loans) opened.push(await openLoan(context, books, customer, loan))
	return { ...customer, accounts: opened }
}
