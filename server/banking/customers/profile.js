import { writeAsCustomer } from '../access/writeAsCustomer.js'

/** Stores changes to her contact details or settings, and returns the customer. */
export const updateProfile = (context, caller, changes) =>
	writeAsCustomer(context, caller, (books, customer) =>
		books.db
			.updateTable('customers')
			.set(changes)
			.where('id', '=', customer.id)
			.returningAll()
			.executeTakeFirstOrThrow(),
	)
