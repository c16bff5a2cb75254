import { addPayrollRequest, listPayrollRequests } from '../../banking/payroll/requests.js'
import { callerOf } from '../http/caller.js'
import { createdOrRepeated, listOf, sendCreated } from '../http/fields.js'
import { NewPayrollRequest, PayrollRequest, payrollView } from '../schemas/payroll.js'

export const payrollRoutes = async (app, { context }) => {
	app.get(
		'/payroll-requests',
		{
			schema: {
				summary: 'Her latest payroll portability requests, newest first',
				response: { 200: listOf(PayrollRequest) },
			},
		},
		async ({ customer }) => ({ items: (await listPayrollRequests(context.db, customer)).map(payrollView) }),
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
			const { record, created } = await addPayrollRequest(context, callerOf(request), request.body)
			return sendCreated(reply, { record: payrollView(record), created })
		},
	)
}
