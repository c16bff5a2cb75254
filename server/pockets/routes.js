import { z } from 'zod'
import { parsePocketName } from '../../rules/text.js'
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
import { describePocket, openPockets } from './describe.js'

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
