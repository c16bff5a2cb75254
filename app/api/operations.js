import { firstPageOf, keepOnPhone, pagedQuery, queryClient, refresh } from './cache'
import { client } from './client'
import { addRecentPayment, amendRecentPayment, keptOperation } from './recentPayments'

const FOLLOW_MS = 3000

/** Refetches all that a payment changes. */
const refreshMoney = () => refresh('accounts', 'movements', 'loan', 'pockets', 'operations', 'bill')

keepOnPhone(['operations'], firstPageOf(keptOperation))

export const operationsQuery = pagedQuery(['operations'], '/operations')

/** One operation, followed for as long as it is pending. */
export const operationQuery = (id, followMs = FOLLOW_MS) => ({
	queryKey: ['operation', id],
	queryFn: async ({ queryKey }) => {
		const before = queryClient.getQueryData(queryKey)
		const operation = await client.get(`/operations/${id}`)
		if (before && before.status !== operation.status) refreshMoney()
		amendRecentPayment(id, { operation })
		return operation
	},
	refetchInterval: ({ state }) => state.data?.status === 'pending' && followMs,
})

/** Takes in the operation that a payment has just made. */
export const rememberOperation = (operation, payment) => {
	addRecentPayment(payment, operation)
	queryClient.setQueryData(['operation', operation.id], operation)
	refreshMoney()
}

/** What a payment would do, by the bank's own figures. It is asked anew for each review. */
export const previewQuery = payment => ({
	queryKey: ['preview', payment],
	queryFn: () => client.post('/operations/preview', payment),
	gcTime: 0,
	staleTime: Infinity,
})
