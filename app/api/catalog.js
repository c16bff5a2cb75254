import { listQuery } from './cache'
import { client } from './client'

const HOUR_MS = 3_600_000
const catalogQuery = name => ({ ...listQuery(name, `/${name}`), staleTime: HOUR_MS })

export const banksQuery = catalogQuery('banks')
export const billersQuery = catalogQuery('billers')
export const carriersQuery = catalogQuery('carriers')

/** What a reference owes right now. `amountCents` is null where she chooses the amount. */
export const billQuery = (biller, reference) => ({
	queryKey: ['bill', biller.id, reference],
	queryFn: () => client.get(`/billers/${biller.id}/bill`, { reference }),
	// Long enough to pass from one screen to the next, and no longer.
	gcTime: 2000,
	...(biller.amountMode === 'user_entered' && {
		initialData: { reference, amountCents: null },
		staleTime: 'static',
	}),
})
