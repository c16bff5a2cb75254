import { bankDate } from '../../../rules/calendar.js'
import { groupStatus, installmentStatus, loanPosition, periodInstallment } from '../../../rules/loans.js'
import { notFound } from '../../platform/refusal.js'
import { schedulesOf } from './schedules.js'

const memberIds = async (db, { accountId, groupId }) => {
	if (!groupId) return [accountId]
	const members = await db.selectFrom('loans').select('accountId').where('groupId', '=', groupId).execute()
	return members.map(member => member.accountId)
}

/** One of her loans, with its schedule and where it and its group stand. */
export const describeLoan = async (context, customer, accountId) => {
	const loan = await context.db
		.selectFrom('loans')
		.innerJoin('accounts', 'accounts.id', 'loans.accountId')
		.selectAll('loans')
		.where('accountId', '=', accountId)
		.where('customerId', '=', customer.id)
		.executeTakeFirstOrThrow(() => notFound())
	const schedules = await schedulesOf(context.db, await memberIds(context.db, loan))
	const own = schedules[accountId]
	const today = bankDate(context.clock.now())

	return {
		...loan,
		...loanPosition(own, today),
		periodNumber: periodInstallment(own, today).number,
		installments: own.map(installment => ({ ...installment, status: installmentStatus(installment, today) })),
		group: loan.groupId && groupStatus(Object.values(schedules), today),
	}
}
