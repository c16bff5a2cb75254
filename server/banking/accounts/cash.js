import { found, Refusal } from '../../platform/refusal.js'
import { deposit, isActiveSavings } from './open.js'

/** Credits a savings account with money from outside the bank, and returns the movement's id. */
export const takeDeposit = async (books, accountId, money) => {
	const account = found((await books.lockAccounts([accountId]))[0])
	if (isActiveSavings(account)) return deposit(books, account, money)
	throw new Refusal(422, 'account_cannot_receive', 'Only an active savings account can take a deposit')
}
