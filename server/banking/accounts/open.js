import { interbankKeyFor } from '../../../rules/destinations.js'
import { BANK_ACCOUNTS } from '../../ledger/books.js'
import { insertWithRandomNumber } from '../../platform/db/randomNumber.js'
import { Refusal } from '../../platform/refusal.js'
import { randomDigits } from '../../platform/secrets.js'

/** Opens an empty account, which the books then hold. */
export const openAccount = async (context, books, customer, { type, productName, insurance }) => {
	const account = await insertWithRandomNumber(books.db, 'accounts', () => {
		const accountNumber = randomDigits(11)
		return {
			id: crypto.randomUUID(),
			customerId: customer.id,
			type,
			productName,
			accountNumber,
			interbankKey: type === 'savings' ? interbankKeyFor(context.config.bankCode, accountNumber) : null,
			insurance,
			status: 'active',
			openedAt: books.now,
		}
	})
	return books.holdNewAccount(account)
}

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
