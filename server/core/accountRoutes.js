import { z } from 'zod'
import { parseDigits, textParser } from '../../rules/text.js'
import { accountView } from '../accounts/list.js'
import { listMovements } from '../accounts/movements.js'
import { deposit, isActiveSavings } from '../accounts/open.js'
import { Movement } from '../accounts/schemas.js'
import { addAccount } from '../customers/enrol.js'
import { findById } from '../db/findById.js'
import { amount, cents, id, idParams, instant, pageOf, typed } from '../http/fields.js'
import { pageQuery } from '../http/paging.js'
import { found, Refusal } from '../http/refusal.js'
import { openLoan } from '../loans/open.js'
import { declareCreation, declareList } from './declare.js'
import { CoreAccount, keyed, NewAccount, NewCoreLoan } from './schemas.js'

const postDeposit = async (books, { params, body }) => {
	const account = found((await books.lockAccounts([params.id]))[0])
	if (isActiveSavings(account)) return deposit(books, account, body)
	throw new Refusal(422, 'account_cannot_receive', 'Only an active savings account can take a deposit')
}

export const accountRoutes = async (app, { bank }) => {
	const declareOpening = (path, summary, body, open) =>
		declareCreation(app, bank, path, {
			summary,
			params: idParams,
			body: keyed(body),
			record: CoreAccount,
			create: async (books, request) => {
				const customer = found((await books.lockCustomers([request.params.id]))[0])
				return (await open(books, customer, request.body)).id
			},
			read: async id => accountView(await findById(bank.db, 'accounts', id)),
		})

	declareOpening(
		'/customers/:id/accounts',
		'Give a customer another savings account or insurance policy',
		{ account: NewAccount },
		(books, customer, { account }) => addAccount(bank, books, customer, account),
	)

	declareOpening(
		'/customers/:id/loans',
		'Give a customer another loan',
		{ loan: NewCoreLoan },
		(books, customer, { loan }) => openLoan(bank, books, customer, loan),
	)

	declareList(app, bank, '/accounts', {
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
			listMovements(bank.db, (await findById(bank.db, 'accounts', params.id)).id, query),
	)

	declareCreation(app, bank, '/accounts/:id/deposits', {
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
		create: postDeposit,
		read: async id => {
			const entry = await findById(bank.db, 'entries', id)
			return { ...entry, accountId: entry.creditAccountId }
		},
	})
}
