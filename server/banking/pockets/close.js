import { writeAsCustomer } from '../access/writeAsCustomer.js'
import { findOwn } from '../customers/findOwn.js'

/** Closes one of her pockets, which returns its balance to the account. */
export const closePocket = (context, caller, id) =>
	writeAsCustomer(context, caller, async (books, customer) => {
		const { accountId } = await findOwn(books.db, 'pockets', customer, id)
		const [account] = await books.lockAccounts([accountId])
		const [pocket] = await books.readPockets([id])
		books.closePocket(account, pocket)
		return pocket
	})
