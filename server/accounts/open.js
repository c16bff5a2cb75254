import { interbankKeyFor } from '../../rules/destinations.js'
import { randomDigits } from '../auth/secrets.js'
import { insertWithRandomNumber } from '../db/randomNumber.js'
import { Refusal } from '../http/refusal.js'
import { BANK_ACCOUNTS } from '../ledger/books.js'

/** Opens an empty account. No other transaction can see it yet, so it counts as locked. */
export const openAccount = (bank, books, customer, { type, productName, insurance }) =>
	insertWithRandomNumber(books.db, 'accounts', () => {
		const accountNumber = randomDigits(11)
		return {
			id: crypto.randomUUID(),
			customerId: customer.id,
			type,
			productName,
			accountNumber,
			interbankKey: type === 'savings' ? interbankKeyFor(bank.config.bankCode, accountNumber) : null,
			insurance,
			status: 'active',
			openedAt: books.now,
		}
	})

/** Her accounts, oldest first. */
export const accountsOf = (db, customer) =>
	db
		.selectFrom('accounts')
		.selectAll()
		.where('customerId', '=', customer.id)
		.orderBy('openedAt')
		.orderBy('id')
		.execute()

/** Credits a locked account with money from outside the bank, and returns the movement's id. */
export const deposit = (books, account, { amountCents, description, reference }) =>
	books.post(BANK_ACCOUNTS.cash, account, amountCents, {
		kind: 'deposit',
		creditLabel: description,
		reference,
	})

/** Only an active savings account can pay or receive a transfer. */
export const isActiveSavings = account => account.type === 'savings' && account.status === 'active'

/** The account, if it can pay. Otherwise throws a refusal of `field`. */
export const payingAccount = (account, field) => {
	if (isActiveSavings(account)) return account
	throw new Refusal(422, 'account_cannot_pay', 'Only an active savings account can be used for this', {
		field,
	})
}
