import { bankDate } from '../../../rules/calendar.js'
import { maskNumber } from '../../../rules/destinations.js'
import { availableCents } from '../../../rules/limits.js'
import { loanPosition } from '../../../rules/loans.js'
import { schedulesOf } from '../loans/schedules.js'

const TYPE_ORDER = ['savings', 'credit', 'insurance']

/** An account as the API shows it. */
export const accountView = account => ({
	...account,
	userId: account.customerId,
	maskedNumber: maskNumber(account.accountNumber),
	currency: 'MXN',
	availableCents: account.type === 'savings' ? availableCents(account) : 0,
})

/** Her accounts, each loan with where it stands, so that Home takes one call. */
export const listAccounts = async (context, customerId) => {
	const accounts = await context.db
		.selectFrom('accounts')
		.leftJoin('loans', 'loans.accountId', 'accounts.id')
		.selectAll('accounts')
		.select(['loans.kind', 'loans.groupName'])
		.where('customerId', '=', customerId)
		.orderBy('openedAt')
		.orderBy('id')
		.execute()
	const schedules = await schedulesOf(
		context.db,
		accounts.filter(({ kind }) => kind).map(({ id }) => id),
	)
	const today = bankDate(context.clock.now())

	return accounts
		.sort((a, b) => TYPE_ORDER.indexOf(a.type) - TYPE_ORDER.indexOf(b.type))
		.map(({ kind, groupName, ...account }) => ({
			...accountView(account),
			loan: kind && { kind, groupName, ...loanPosition(schedules[account.id], today) },
		}))
}
