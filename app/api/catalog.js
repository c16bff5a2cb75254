import { fields, listQuery } from './cache'
import { client } from './client'

const HOUR_MS = 3_600_000
const catalogQuery = (name, keep) => ({ ...listQuery(name, `/${name}`, keep), staleTime: HOUR_MS })

export const banksQuery = catalogQuery('banks', fields('code', 'name', 'otherNames'))
export const billersQuery = catalogQuery(
	'billers',
	fields('id', 'name', 'category', 'referenceRegex', 'amountMode'),
)
export const carriersQuery = catalogQuery('carriers', fields('id', 'name', 'amountsCents'))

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
