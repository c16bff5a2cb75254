import { bankDate } from '../../rules/calendar.js'
import { groupStatus, installmentStatus, loanPosition, periodInstallment } from '../../rules/loans.js'
import { idParams } from '../http/fields.js'
import { notFound } from '../http/refusal.js'
import { schedulesOf } from './schedules.js'
import { Loan } from './schemas.js'

const memberIds = async (db, { accountId, groupId }) => {
	if (!groupId) return [accountId]
	const members = await db.selectFrom('loans').select('accountId').where('groupId', '=', groupId).execute()
	return members.map(member => member.accountId)
}

const describeLoan = async (bank, customer, accountId) => {
	const loan = await bank.db
		.selectFrom('loans')
		.innerJoin('accounts', 'accounts.id', 'loans.accountId')
		.selectAll('loans')
		.where('accountId', '=', accountId)
		.where('customerId', '=', customer.id)
		.executeTakeFirstOrThrow(() => notFound())
	const schedules = await schedulesOf(bank.db, await memberIds(bank.db, loan))
	const own = schedules[accountId]
	const today = bankDate(bank.clock.now())

	return {
		...loan,
		...loanPosition(own, today),
		periodNumber: periodInstallment(own, today).number,
		installments: own.map(installment => ({ ...installment, status: installmentStatus(installment, today) })),
		group: loan.groupId && groupStatus(Object.values(schedules), today),
	}
}

export const loanRoutes = async (app, { bank }) => {
	app.get(
		'/loans/:id',
		{ schema: { summary: 'A loan, by the id of its account', params: idParams, response: { 200: Loan } } },
		({ customer, params }) => describeLoan(bank, customer, params.id),
	)
}
