import { z } from 'zod'
import { nameKey } from '../../rules/order.js'
import { parsePocketName } from '../../rules/text.js'
import { payingAccount } from '../accounts/open.js'
import { createAsCustomer, writeAsCustomer } from '../auth/writeAsCustomer.js'
import { findOwn } from '../customers/findOwn.js'
import {
	amount,
	cents,
	createdOrRepeated,
	date,
	id,
	idParams,
	listOf,
	sendCreated,
	text,
	typed,
} from '../http/fields.js'
import { Refusal, ruleRefusal } from '../http/refusal.js'

const MOST_OPEN_POCKETS = 50

const Pocket = z.object({
	id,
	accountId: id,
	name: text,
	goalCents: cents.nullable(),
	targetDate: date.nullable(),
	balanceCents: cents,
	status: z.enum(['open', 'closed']),
})

const NewPocket = z.object({
	idempotencyKey: id.optional(),
	accountId: id,
	name: typed(parsePocketName),
	goalCents: amount.nullish(),
	targetDate: date.nullish(),
})

const openPockets = (db, customer) =>
	db
		.selectFrom('pockets')
		.selectAll()
		.where('customerId', '=', customer.id)
		.where('status', '=', 'open')
		.orderBy('createdAt')
		.execute()

const describePocket = async (books, customer, { accountId, name, goalCents, targetDate }) => {
	payingAccount(await findOwn(books.db, 'accounts', customer, accountId, 'accountId'), 'accountId')
	if (targetDate && targetDate < books.today) throw ruleRefusal('date_past', 'targetDate')

	const open = await openPockets(books.db, customer)
	if (open.some(pocket => pocket.accountId === accountId && pocket.nameKey === nameKey(name))) {
		throw new Refusal(409, 'duplicate_pocket', 'You already have a pocket with this name', { field: 'name' })
	}
	if (open.length >= MOST_OPEN_POCKETS)
		throw new Refusal(422, 'too_many_pockets', 'Close a pocket before you add another')
	return { accountId, name, nameKey: nameKey(name), goalCents, targetDate, status: 'open' }
}

export const pocketRoutes = async (app, { bank }) => {
	app.get(
		'/pockets',
		{ schema: { summary: 'Her open pockets', response: { 200: listOf(Pocket) } } },
		async ({ customer }) => ({ items: await openPockets(bank.db, customer) }),
	)

	app.post(
		'/pockets',
		{ schema: { summary: 'Create a pocket', body: NewPocket, response: createdOrRepeated(Pocket) } },
		async (request, reply) =>
			sendCreated(
				reply,
				await createAsCustomer(bank, request, 'pockets', (books, customer) =>
					describePocket(books, customer, request.body),
				),
			),
	)

	app.post(
		'/pockets/:id/close',
		{
			schema: {
				summary: 'Close a pocket, returning its balance to the account',
				params: idParams,
				response: { 200: Pocket },
			},
		},
		request =>
			writeAsCustomer(bank, request, async (books, customer) => {
				const pocket = await findOwn(books.db, 'pockets', customer, request.params.id)
				const [account] = await books.lockAccounts([pocket.accountId])
				books.closePocket(account, pocket)
				return pocket
			}),
	)
}
