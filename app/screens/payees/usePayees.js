import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { payeesQuery } from '../../api/payees'
import { useSearch } from '../../shell'

const LONG_LIST = 8
const searchText = payee =>
	[payee.alias, payee.holderName, payee.bankName, payee.destination, payee.last4].join(' ')

/** Her payees of one kind, A to Z, with a search that is worth showing once there are many. */
export const usePayees = kind => {
	const query = useQuery(payeesQuery)
	const all = useMemo(() => query.data?.filter(payee => payee.kind === kind) ?? [], [query.data, kind])
	const searchable = all.length >= LONG_LIST
	return { query, all, searchable, ...useSearch(all, searchText, searchable && kind) }
}
