import { listQuery } from './cache'
import { client } from './client'

const HOUR_MS = 3_600_000
const catalogQuery = name => ({ ...listQuery(name, `/${name}`), staleTime: HOUR_MS })

export const banksQuery = catalogQuery('banks')
export const billersQuery = catalogQuery('billers')
export const carriersQuery = catalogQuery('carriers')

/** What a reference owes right now. `amountCents` is null where she chooses the amount. */
export const billQuery = (billerId, reference) => ({
	queryKey: ['bill', billerId, reference],
	queryFn: () => client.get(`/billers/${billerId}/bill`, { reference }),
	gcTime: 0,
})
