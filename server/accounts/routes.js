import { z } from 'zod'
import { date, idParams, listOf, pageOf } from '../http/fields.js'
import { pageQuery } from '../http/paging.js'
import { findOwn } from '../customers/findOwn.js'
import { listAccounts } from './list.js'
import { listMovements } from './movements.js'
import { Account, Movement } from './schemas.js'

const MovementQuery = pageQuery
	.extend({ from: date.optional(), to: date.optional(), direction: z.enum(['in', 'out']).optional() })
	.refine(({ from, to }) => !(from > to), { message: 'The range ends before it starts', path: ['to'] })

export const accountRoutes = async (app, { bank }) => {
	app.get(
		'/accounts',
		{ schema: { summary: 'Her accounts', response: { 200: listOf(Account) } } },
		async ({ customer }) => ({ items: await listAccounts(bank, customer.id) }),
	)

	app.get(
		'/accounts/:id/movements',
		{
			schema: {
				summary: "An account's movements, newest first. Dates are inclusive, in Mexico City",
				params: idParams,
				querystring: MovementQuery,
				response: { 200: pageOf(Movement) },
			},
		},
		async ({ customer, params, query }) => {
			const account = await findOwn(bank.db, 'accounts', customer, params.id)
			return listMovements(bank.db, account.id, query)
		},
	)
}
