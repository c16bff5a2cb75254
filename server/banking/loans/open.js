import sortBy from 'lodash/sortBy.js'
import { outstandingCents } from '../../../rules/loans.js'
import { BANK_ACCOUNTS } from '../../ledger/books.js'
import { openAccount } from '../accounts/open.js'

const PRODUCT_NAMES = { group: 'Crédito grupal', individual: 'Crédito individual' }

/** Opens a credit account with its schedule. Loans with one `groupId` form a group. */
export const openLoan = async (context, books, customer, loan) => {
	const { kind, productName = PRODUCT_NAMES[kind], groupName, groupId = groupName } = loan
	const account = await openAccount(context, books, customer, { type: 'credit', productName })
	const installments = sortBy(loan.installments, 'dueDate').map((installment, at) => ({
		interestCents: 0,
		paidCents: 0,
		...installment,
		id: crypto.randomUUID(),
		loanAccountId: account.id,
		number: at + 1,
	}))

	const group = kind === 'group' ? { groupId, groupName } : {}
	await books.db
		.insertInto('loans')
		.values({ accountId: account.id, kind, ...group })
		.execute()
	await books.db.insertInto('installments').values(installments).execute()
	const principalCents = outstandingCents(installments)
	if (principalCents) books.post(account, BANK_ACCOUNTS.lending, principalCents, { kind: 'disbursement' })
	return account
}
