import { z } from 'zod'
import { textParser } from '../../../rules/text.js'
import { setPayrollStatus } from '../../banking/payroll/requests.js'
import { withBooks } from '../../ledger/books.js'
import { id } from '../../platform/identifiers.js'
import { idParams, typed } from '../http/fields.js'
import { PayrollRequest, payrollView } from '../schemas/payroll.js'
import { declareList } from './declare.js'

const Progress = z.discriminatedUnion('status', [
	z.strictObject({ status: z.enum(['in_review', 'approved']) }),
	z.strictObject({
		status: z.literal('rejected'),
		reason: typed(textParser(200, { optional: true }))
			.nullish()
			.describe('Shown to her as written'),
	}),
])

export const payrollRoutes = async (app, { context }) => {
	declareList(app, context, '/payroll-requests', {
		summary: 'Payroll portability requests, newest first',
		table: 'payrollRequests',
		filters: z.object({ customerId: id, status: PayrollRequest.shape.status }),
		record: PayrollRequest,
		view: payrollView,
	})

	app.post(
		'/payroll-requests/:id/status',
		{
			schema: {
				summary: "Set a request's status. Approval and rejection are final",
				params: idParams,
				body: Progress,
				response: { 200: PayrollRequest },
			},
		},
		async ({ params, body }) =>
			payrollView(await withBooks(context, books => setPayrollStatus(books, params.id, body))),
	)
}
