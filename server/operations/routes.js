import { z } from 'zod'
import { authenticate } from '../auth/session.js'
import { findOwn } from '../customers/findOwn.js'
import { createdOrRepeated, id, idParams, pageOf, sendCreated } from '../http/fields.js'
import { newestFirst, pageQuery, toPage } from '../http/paging.js'
import { found } from '../http/refusal.js'
import { previewOperation } from './preview.js'
import { NewOperation, Operation, operationView, Payment, Preview } from './schemas.js'
import { createSubmit } from './submit.js'
import { voidKey } from './voidKey.js'

const keyParams = z.object({ key: id })

export const operationRoutes = async (app, { bank }) => {
	const submit = createSubmit(bank)
	const operationsOf = customer =>
		bank.db.selectFrom('operations').selectAll().where('customerId', '=', customer.id)

	app.post(
		'/operations',
		{
			config: { checksOwnToken: true },
			attachValidation: true,
			schema: {
				summary: 'Pay. The same key and payment always returns the same operation',
				body: NewOperation,
				response: createdOrRepeated(Operation),
			},
		},
		async ({ token, body, validationError }, reply) => {
			if (validationError) {
				// As on every other route, a bad token is refused before a bad body.
				await authenticate(bank, token)
				throw validationError
			}
			const { operation, created } = await submit(token, body)
			return sendCreated(reply, { record: operationView(operation), created })
		},
	)

	app.post(
		'/operations/preview',
		{
			schema: {
				summary: 'What a payment would do, or why it would be refused',
				body: Payment,
				response: { 200: Preview },
			},
		},
		({ token, customer, body }) => previewOperation(bank, { token, customer, payment: body }),
	)

	app.get(
		'/operations',
		{
			schema: {
				summary: 'Her operations, newest first',
				querystring: pageQuery,
				response: { 200: pageOf(Operation) },
			},
		},
		async ({ customer, query }) =>
			toPage(
				await newestFirst(operationsOf(customer), 'createdAt', query).execute(),
				'createdAt',
				query,
				operationView,
			),
	)

	app.get(
		'/operations/:id',
		{ schema: { summary: 'One operation', params: idParams, response: { 200: Operation } } },
		async ({ customer, params }) => operationView(await findOwn(bank.db, 'operations', customer, params.id)),
	)

	app.get(
		'/operations/by-key/:key',
		{
			schema: {
				summary: 'The operation that a key made. A 404 proves nothing: the request may still be on its way',
				params: keyParams,
				response: { 200: Operation },
			},
		},
		async ({ customer, params }) =>
			operationView(
				found(await operationsOf(customer).where('idempotencyKey', '=', params.key).executeTakeFirst()),
			),
	)

	app.post(
		'/operations/by-key/:key/void',
		{
			schema: {
				summary: 'Make sure that a key never charges, or learn that it already has',
				params: keyParams,
				response: { 200: z.object({ voided: z.boolean(), operation: Operation.optional() }) },
			},
		},
		async ({ customer, params }) => {
			const operation = await voidKey(bank, customer, params.key)
			return operation ? { voided: false, operation: operationView(operation) } : { voided: true }
		},
	)
}
