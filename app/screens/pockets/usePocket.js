import { useQuery } from '@tanstack/react-query'
import { accountsQuery } from '../../api/accounts'
import { pocketsQuery } from '../../api/pockets'

/** An open pocket and the account that it is in, with the `queries` that they come from. */
export const usePocket = pocketId => {
	const queries = [useQuery(pocketsQuery), useQuery(accountsQuery)]
	const [pockets, accounts] = queries.map(({ data }) => data)
	const pocket = pockets?.find(({ id }) => id === pocketId)
	return { queries, pocket, account: accounts?.find(({ id }) => id === pocket?.accountId) }
}
