import { fields, firstPageOf, keepOnPhone, listQuery, pagedQuery } from './cache'
import { client } from './client'

// prettier-ignore
const keptAccount = fields(
	'id', 'type', 'productName', 'maskedNumber', 'availableCents', 'balanceCents', 'pocketedCents',
	'heldCents', 'status', 'openedAt', 'loan', 'insurance',
)

// prettier-ignore
const keptMovement = fields(
	'id', 'accountId', 'postedAt', 'amountCents', 'description', 'operationId', 'kind', 'counterparty',
	'concept', 'reference',
)

// prettier-ignore
const keptLoan = fields(
	'accountId', 'kind', 'groupName', 'outstandingCents', 'arrearsCents', 'nextDueCents', 'nextDueDate',
	'totalDueCents', 'periodNumber', 'installments', 'group',
)

keepOnPhone(['movements', 'all'], firstPageOf(keptMovement))
keepOnPhone(['loan'], keptLoan)

export const accountsQuery = listQuery('accounts', '/accounts', keptAccount)

/** The accounts that can pay. */
export const payingAccounts = accounts =>
	accounts.filter(({ type, status }) => type === 'savings' && status === 'active')

/** An account's movements. Only the unfiltered list is kept on the phone. */
export const movementsQuery = (accountId, filters) =>
	pagedQuery(
		['movements', Object.values(filters).some(Boolean) ? 'filtered' : 'all', accountId, filters],
		`/accounts/${accountId}/movements`,
		filters,
	)

export const loanQuery = accountId => ({
	queryKey: ['loan', accountId],
	queryFn: () => client.get(`/loans/${accountId}`),
})
