import { z } from 'zod'
import { parsePhone } from '../../../rules/phone.js'
import { listAccounts } from '../../banking/accounts/list.js'
import { enrolCustomer } from '../../banking/customers/enrol.js'
import { findById } from '../../platform/db/findById.js'
import { idParams, typed } from '../http/fields.js'
import { declareCreation, declareList } from './declare.js'
import { Customer, customerNumber, CustomerWithAccounts, NewCustomer } from './schemas.js'

/** A customer as the core system sees her. */
export const customerView = customer => ({ ...customer, hasPin: Boolean(customer.pinHash) })

export const customerRoutes = async (app, { context }) => {
	const read = async id => ({
		...customerView(await findById(context.db, 'customers', id)),
		accounts: await listAccounts(context, id),
	})

	declareCreation(app, context, '/customers', {
		summary: 'Enrol a customer with her accounts and loans',
		body: NewCustomer,
		record: CustomerWithAccounts,
		create: async (books, { body }) => (await enrolCustomer(context, books, body)).id,
		read,
	})

	declareList(app, context, '/customers', {
		summary: 'Customers, newest first',
		table: 'customers',
		filters: z.object({ phone: typed(parsePhone), customerNumber }),
		record: Customer,
		view: customerView,
	})

	app.get(
		'/customers/:id',
		{
			schema: {
				summary: 'A customer, her accounts and where her loans stand',
				params: idParams,
				response: { 200: CustomerWithAccounts },
			},
		},
		({ params }) => read(params.id),
	)
}
