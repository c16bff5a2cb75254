import { z } from 'zod'
import { parseAlias, textParser } from '../../../rules/text.js'
import { PAYEE_KINDS } from '../../banking/payees/describe.js'
import { addPayee, deletePayee, editPayee, listPayees } from '../../banking/payees/payees.js'
import { id, slug } from '../../platform/identifiers.js'
import { callerOf } from '../http/caller.js'
import {
	createdOrRepeated,
	idParams,
	instant,
	listOf,
	sendCreated,
	text,
	typed,
	typedText,
} from '../http/fields.js'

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

export const payeeRoutes = async (app, { context }) => {
	app.get(
		'/payees',
		{
			schema: {
				summary: 'Her payees, A to Z',
				querystring: z.object({ kind: kind.optional() }),
				response: { 200: listOf(Payee) },
			},
		},
		async ({ customer, query }) => ({
			items: (await listPayees(context.db, customer, query.kind)).map(payeeView),
		}),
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
			const { record, created } = await addPayee(context, callerOf(request), request.body)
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
		async request => payeeView(await editPayee(context, callerOf(request), request.params.id, request.body)),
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
		async request => payeeView(await deletePayee(context, callerOf(request), request.params.id)),
	)
}
