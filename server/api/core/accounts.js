import { z } from 'zod'
import { parseDigits, textParser } from '../../../rules/text.js'
import { takeDeposit } from '../../banking/accounts/cash.js'
import { accountView } from '../../banking/accounts/list.js'
import { listMovements } from '../../banking/accounts/movements.js'
import { addAccount } from '../../banking/customers/enrol.js'
import { openLoan } from '../../banking/loans/open.js'
import { findById } from '../../platform/db/findById.js'
import { pageQuery } from '../../platform/db/paging.js'
import { id } from '../../platform/identifiers.js'
import { found } from '../../platform/refusal.js'
import { amount, cents, idParams, instant, pageOf, typed } from '../http/fields.js'
import { Movement } from '../schemas/accounts.js'
import { declareCreation, declareList } from './declare.js'
import { CoreAccount, keyed, NewAccount, NewCoreLoan } from './schemas.js'

export const accountRoutes = async (app, { context }) => {
	const declareOpening = (path, summary, body, open) =>
		declareCreation(app, context, path, {
			summary,
			params: idParams,
			body: keyed(body),
			record: CoreAccount,
			create: async (books, request) => {
				const customer = found((await books.lockCustomers([request.params.id]))[0])
				return (await open(books, customer, request.body)).id
			},
			read: async id => accountView(await findById(context.db, 'accounts', id)),
		})

	declareOpening(
		'/customers/:id/accounts',
		'Give a customer another savings account or insurance policy',
		{ account: NewAccount },
		(books, customer, { account }) => addAccount(context, books, customer, account),
	)

	declareOpening(
		'/customers/:id/loans',
		'Give a customer another loan',
		{ loan: NewCoreLoan },
		(books, customer, { loan }) => openLoan(context, books, customer, loan),
	)

	declareList(app, context, '/accounts', {
		summary: 'Accounts, newest first, those opened in the app included',
		table: 'accounts',
		by: 'openedAt',
		filters: z.object({ accountNumber: typed(parseDigits) }),
		record: CoreAccount,
		view: accountView,
	})

	app.get(
		'/accounts/:id/movements',
		{
			schema: {
				summary: "An account's movements, newest first",
				params: idParams,
				querystring: pageQuery,
				response: { 200: pageOf(Movement) },
			},
		},
		async ({ params, query }) =>
			listMovements(context.db, (await findById(context.db, 'accounts', params.id)).id, query),
	)

	declareCreation(app, context, '/accounts/:id/deposits', {
		summary: 'Credit a savings account with cash, a salary or a transfer from another bank',
		params: idParams,
		body: keyed({
			amountCents: amount,
			description: typed(textParser(60)).describe('What she reads in her movements'),
			reference: typed(textParser(40, { optional: true })).nullish(),
		}),
		record: z.object({
			id: id.describe("The movement's id"),
			accountId: id,
			amountCents: cents,
			postedAt: instant,
		}),
		create: (books, { params, body }) => takeDeposit(books, params.id, body),
		read: async id => {
			const entry = await findById(context.db, 'entries', id)
			return { ...entry, accountId: entry.creditAccountId }
		},
	})
}
