import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { payeesQuery } from '../../api/payees'
import { useSearch } from '../../shell'

const LONG_LIST = 8
const searchText = payee => `${payee.alias} ${payee.last4}`

/** Her payees of one kind, A to Z, with a search that is worth showing once there are many. */
export const usePayees = kind => {
	const query = useQuery(payeesQuery)
	const all = useMemo(() => query.data?.filter(payee => payee.kind === kind) ?? [], [query.data, kind])
	return { query, all, searchable: all.length >= LONG_LIST, ...useSearch(all, searchText) }
}
