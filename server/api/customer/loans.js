import { describeLoan } from '../../banking/loans/describe.js'
import { idParams } from '../http/fields.js'
import { Loan } from '../schemas/loans.js'

export const loanRoutes = async (app, { context }) => {
	app.get(
		'/loans/:id',
		{ schema: { summary: 'A loan, by the id of its account', params: idParams, response: { 200: Loan } } },
		({ customer, params }) => describeLoan(context, customer, params.id),
	)
}
