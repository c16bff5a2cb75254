import { KEPT, listQuery, pagedQuery } from './cache'
import { client } from './client'

export const accountsQuery = listQuery('accounts', '/accounts')

/** The accounts that can pay. */
export const payingAccounts = accounts =>
	accounts.filter(({ type, status }) => type === 'savings' && status === 'active')

/** An account's movements. Only the unfiltered list is kept on the phone. */
export const movementsQuery = (accountId, filters) => ({
	...pagedQuery(['movements', accountId, filters], `/accounts/${accountId}/movements`, filters),
	...(!Object.values(filters).some(Boolean) && KEPT),
})

export const loanQuery = accountId => ({
	...KEPT,
	queryKey: ['loan', accountId],
	queryFn: () => client.get(`/loans/${accountId}`),
})
