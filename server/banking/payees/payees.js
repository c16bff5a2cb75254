import { sortByName } from '../../../rules/order.js'
import { Refusal } from '../../platform/refusal.js'
import { createAsCustomer, writeAsCustomer } from '../access/writeAsCustomer.js'
import { findOwn } from '../customers/findOwn.js'
import { describePayee } from './describe.js'

const MOST_PAYEES = 1000

const payeesOf = (db, customer) => db.selectFrom('payees').where('customerId', '=', customer.id)

/** Her payees of one kind, or of all, A to Z. */
export const listPayees = async (db, customer, kind) => {
	const payees = await payeesOf(db, customer)
		.$if(Boolean(kind), all => all.where('kind', '=', kind))
		.selectAll()
		.orderBy('createdAt')
		.execute()
	return sortByName(payees, 'alias')
}

/** Saves a payee as she typed it. Answers `{record, created}`. */
export const addPayee = (context, caller, payee) =>
	createAsCustomer(context, caller, 'payees', async (books, customer) => {
		const { count } = await payeesOf(books.db, customer)
			.select(books.db.fn.countAll().as('count'))
			.executeTakeFirst()
		if (count >= MOST_PAYEES)
			throw new Refusal(422, 'too_many_payees', 'Delete a payee before you add another')
		return describePayee(context, books, customer, payee)
	})

export const editPayee = (context, caller, id, changes) =>
	writeAsCustomer(context, caller, async (books, customer) => {
		const payee = await findOwn(books.db, 'payees', customer, id)
		const columns = await describePayee(context, books, customer, { ...payee, ...changes })
		await books.db.updateTable('payees').set(columns).where('id', '=', id).execute()
		return { ...payee, ...columns }
	})

export const deletePayee = (context, caller, id) =>
	writeAsCustomer(context, caller, async (books, customer) => {
		const payee = await findOwn(books.db, 'payees', customer, id)
		await books.db.deleteFrom('payees').where('id', '=', id).execute()
		return payee
	})
