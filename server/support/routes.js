import { createdOrRepeated, idParams, pageOf, sendCreated } from '../http/fields.js'
import { newestFirst, pageQuery, toPage } from '../http/paging.js'
import { cancelRequest, requestCallback } from './callbacks.js'
import { requestDeletion } from './deletion.js'
import { NewSupportRequest, requestKind, requestView, SupportRequest } from './schemas.js'

export const supportRoutes = async (app, { bank }) => {
	app.get(
		'/support-requests',
		{
			schema: {
				summary: 'Her callback and deletion requests, newest first',
				querystring: pageQuery.extend({ kind: requestKind.optional() }),
				response: { 200: pageOf(SupportRequest) },
			},
		},
		async ({ customer, query }) => {
			const hers = bank.db
				.selectFrom('supportRequests')
				.selectAll()
				.where(row => row.and({ customerId: customer.id, kind: query.kind }))
			const rows = await newestFirst(hers, 'createdAt', query).execute()
			return toPage(rows, 'createdAt', query, row => requestView(row, customer))
		},
	)

	app.post(
		'/support-requests',
		{
			schema: {
				summary: 'Ask for a callback, or for her data to be deleted. While one is open, that one is returned',
				body: NewSupportRequest,
				response: createdOrRepeated(SupportRequest),
			},
		},
		async (request, reply) => {
			const { customer, body } = request
			const { record, created } = await (body.kind === 'callback'
				? requestCallback(bank, customer, body)
				: requestDeletion(bank, request))
			return sendCreated(reply, { record: requestView(record, customer), created })
		},
	)

	app.post(
		'/support-requests/:id/cancel',
		{ schema: { summary: 'Withdraw an open request', params: idParams, response: { 200: SupportRequest } } },
		async ({ customer, params }) => requestView(await cancelRequest(bank, customer, params.id), customer),
	)
}
