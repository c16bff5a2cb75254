import { z } from 'zod'
import { issueActivationCode } from '../auth/activation.js'
import { SIGNED_OUT } from '../auth/session.js'
import { id, idParams, instant, text } from '../http/fields.js'
import { found, Refusal } from '../http/refusal.js'
import { customerView } from './customerRoutes.js'
import { once } from './once.js'
import { Customer } from './schemas.js'

export const accessRoutes = async (app, { bank }) => {
	app.post(
		'/customers/:id/activation-code',
		{
			schema: {
				summary:
					'Issue the code for a first or forgotten PIN, to hand over in person. It ends any earlier one',
				params: idParams,
				body: z.strictObject({ idempotencyKey: id.optional() }).nullish(),
				response: { 201: z.object({ code: text, expiresAt: instant }) },
			},
		},
		async ({ routeOptions, params, body }, reply) => {
			const idempotencyKey = body?.idempotencyKey ?? crypto.randomUUID()
			let activation
			await once(bank, { routeOptions, params, body: { idempotencyKey } }, async books => {
				const customer = found((await books.lockCustomers([params.id]))[0])
				activation = await issueActivationCode(bank, books.db, customer.id)
				return customer.id
			})
			// Only its hash is kept, so a repeat cannot be told the code. It does leave the code working.
			if (!activation)
				throw new Refusal(409, 'code_already_issued', 'This code was shown once. Use a new key for another')
			return reply.code(201).send(activation)
		},
	)

	const setAccess = (action, summary, changes) =>
		app.post(
			`/customers/:id/${action}`,
			{ schema: { summary, params: idParams, response: { 200: Customer } } },
			async ({ params }) => {
				const update = bank.db.updateTable('customers').set(changes).where('id', '=', params.id)
				return customerView(found(await update.returningAll().executeTakeFirst()))
			},
		)

	setAccess('freeze', 'Sign her out and refuse her sign-in', { frozen: true, ...SIGNED_OUT })
	setAccess('unfreeze', 'Let her sign in again', { frozen: false })
}
