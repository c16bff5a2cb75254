import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { keepFirstPage } from '../../api/cache'
import { usePullToRefresh } from '../../shell'

/**
 * A paged list from `pagedQuery`. A refetch asks again for every page that is held, one after another,
 * so pulling down and leaving the screen both let go of all but the first.
 */
export const usePages = options => {
	const query = useInfiniteQuery(options)
	const [name] = options.queryKey
	useEffect(() => () => keepFirstPage(name), [name])

	const refetch = () => {
		keepFirstPage(name)
		return query.refetch()
	}
	return { query, refresh: usePullToRefresh({ refetch }) }
}
