import { z } from 'zod'
import { sortByName } from '../../rules/order.js'
import { parseAlias, textParser } from '../../rules/text.js'
import { createAsCustomer, writeAsCustomer } from '../auth/writeAsCustomer.js'
import { findOwn } from '../customers/findOwn.js'
import {
	createdOrRepeated,
	id,
	idParams,
	instant,
	listOf,
	sendCreated,
	slug,
	text,
	typed,
	typedText,
} from '../http/fields.js'
import { Refusal } from '../http/refusal.js'
import { describePayee, PAYEE_KINDS } from './describe.js'

const MOST_PAYEES = 1000

const kind = z.enum(PAYEE_KINDS)

const Payee = z.object({
	id,
	userId: id,
	kind,
	alias: text,
	destination: text,
	last4: text,
	revision: z.int().describe('Rises when the destination changes'),
	bankName: text.nullable(),
	holderName: text.nullable().describe('First name and initial. Only an account at this bank has one'),
	billerId: text.nullable(),
	carrier: text.nullable(),
	createdAt: instant,
})

const PayeeFields = z.object({
	alias: typed(parseAlias),
	destination: typedText,
	bankName: typed(textParser(60, { optional: true })).nullish(),
	billerId: slug.nullish(),
	carrier: slug.nullish(),
})

const payeeView = payee => ({ ...payee, userId: payee.customerId, last4: payee.destination.slice(-4) })

export const payeeRoutes = async (app, { bank }) => {
	const payeesOf = (db, customer) => db.selectFrom('payees').where('customerId', '=', customer.id)

	app.get(
		'/payees',
		{
			schema: {
				summary: 'Her payees, A to Z',
				querystring: z.object({ kind: kind.optional() }),
				response: { 200: listOf(Payee) },
			},
		},
		async ({ customer, query }) => {
			const payees = await payeesOf(bank.db, customer)
				.$if(Boolean(query.kind), all => all.where('kind', '=', query.kind))
				.selectAll()
				.orderBy('createdAt')
				.execute()
			return { items: sortByName(payees, 'alias').map(payeeView) }
		},
	)

	app.post(
		'/payees',
		{
			schema: {
				summary: 'Save a payee',
				body: PayeeFields.extend({ kind, idempotencyKey: id.optional() }),
				response: createdOrRepeated(Payee),
			},
		},
		async (request, reply) => {
			const { record, created } = await createAsCustomer(bank, request, 'payees', async (books, customer) => {
				const { count } = await payeesOf(books.db, customer)
					.select(books.db.fn.countAll().as('count'))
					.executeTakeFirst()
				if (count >= MOST_PAYEES)
					throw new Refusal(422, 'too_many_payees', 'Delete a payee before you add another')
				return describePayee(bank, books, customer, request.body)
			})
			return sendCreated(reply, { record: payeeView(record), created })
		},
	)

	app.patch(
		'/payees/:id',
		{
			schema: {
				summary: 'Edit a payee',
				params: idParams,
				body: PayeeFields.partial(),
				response: { 200: Payee },
			},
		},
		request =>
			writeAsCustomer(bank, request, async (books, customer) => {
				const payee = await findOwn(books.db, 'payees', customer, request.params.id)
				const columns = await describePayee(bank, books, customer, { ...payee, ...request.body })
				if (columns instanceof Refusal) return columns
				await books.db.updateTable('payees').set(columns).where('id', '=', payee.id).execute()
				return payeeView({ ...payee, ...columns })
			}),
	)

	app.delete(
		'/payees/:id',
		{
			schema: {
				summary: 'Delete a payee. Its receipts stay as they are',
				params: idParams,
				response: { 200: Payee },
			},
		},
		request =>
			writeAsCustomer(bank, request, async (books, customer) => {
				const payee = await findOwn(books.db, 'payees', customer, request.params.id)
				await books.db.deleteFrom('payees').where('id', '=', payee.id).execute()
				return payeeView(payee)
			}),
	)
}
