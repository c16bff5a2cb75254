import { createAsCustomer } from '../auth/writeAsCustomer.js'
import { createdOrRepeated, listOf, sendCreated } from '../http/fields.js'
import { describePayrollRequest, listPayrollRequests } from './requests.js'
import { NewPayrollRequest, PayrollRequest, payrollView } from './schemas.js'

export const payrollRoutes = async (app, { bank }) => {
	app.get(
		'/payroll-requests',
		{
			schema: {
				summary: 'Her latest payroll portability requests, newest first',
				response: { 200: listOf(PayrollRequest) },
			},
		},
		async ({ customer }) => ({ items: (await listPayrollRequests(bank.db, customer)).map(payrollView) }),
	)

	app.post(
		'/payroll-requests',
		{
			schema: {
				summary: 'Ask for her salary to be paid into her account here',
				body: NewPayrollRequest,
				response: createdOrRepeated(PayrollRequest),
			},
		},
		async (request, reply) => {
			const { record, created } = await createAsCustomer(
				bank,
				request,
				'payrollRequests',
				(books, customer) => describePayrollRequest(bank, books, customer, request.body),
			)
			return sendCreated(reply, { record: payrollView(record), created })
		},
	)
}
