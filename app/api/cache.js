import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query'
import throttle from 'lodash/throttle'
import { storage } from '../device/storage'
import { client } from './client'

const SAVE_EVERY_MS = 1000
const FRESH_MS = 15_000

// Raise this when a kept query changes shape. An older cache is then fetched anew.
const VERSION = 1

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { staleTime: FRESH_MS, retry: (failures, error) => error.unanswered && failures < 1 },
		// A write is sent now or not at all. The default would queue it while offline.
		mutations: { networkMode: 'always' },
	},
})

// A write that went unanswered may have happened all the same, so what the phone holds is in doubt.
client.observe(({ request: { method, url }, error }) => {
	if (error?.unanswered && method !== 'get' && url !== '/operations/preview') {
		queryClient.invalidateQueries({ predicate: query => query.meta?.kept })
	}
})

/** Options for a query that is kept on the phone, to be read offline. It never expires. */
export const KEPT = { meta: { kept: true }, gcTime: Infinity }

/** Query options for a kept `{items}` list. Its data is the array. */
export const listQuery = (name, path) => ({
	...KEPT,
	queryKey: [name],
	queryFn: async () => (await client.get(path)).items,
})

/** Options for `useInfiniteQuery` over a paged list. */
export const pagedQuery = (queryKey, path, params) => ({
	queryKey,
	queryFn: ({ pageParam }) => client.get(path, { ...params, cursor: pageParam ?? undefined }),
	initialPageParam: null,
	getNextPageParam: page => page.nextCursor,
})

/** Marks queries stale by the first part of their key, and refetches those on screen. */
export const refresh = (...names) =>
	Promise.all(names.map(name => queryClient.invalidateQueries({ queryKey: [name] })))

/** Changes a cached list at once, as after a write whose answer is known, and then refetches it. */
export const updateList = (name, change) => {
	queryClient.setQueryData([name], items => items && change(items))
	refresh(name)
}

/** For `updateList`: the items with this record added, or in place of the one with its id. */
export const withRecord = record => items =>
	items.some(({ id }) => id === record.id)
		? items.map(item => (item.id === record.id ? record : item))
		: [...items, record]

function withoutFullNumbers(field, value) {
	const isFullNumber =
		/interbankKey$|^accountNumber$/i.test(field) || (field === 'destination' && this.kind === 'transfer')
	return isFullNumber ? undefined : value
}

const firstPageOnly = data => (data?.pages ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data)

/** Lets go of all but the first page of the paged queries whose key starts with `name`. */
export const keepFirstPage = name => {
	for (const query of queryClient.getQueryCache().findAll({ queryKey: [name] })) {
		if (query.state.data) query.setState({ data: firstPageOnly(query.state.data) })
	}
}

const snapshot = () => {
	const { queries } = dehydrate(queryClient, {
		shouldDehydrateQuery: query => query.meta?.kept && query.state.data !== undefined,
		serializeData: firstPageOnly,
	})
	// What comes back lacks its full numbers, so it is stale however young it is.
	const asRestored = state => ({
		...state,
		status: 'success',
		error: null,
		fetchFailureReason: null,
		isInvalidated: true,
	})
	return {
		version: VERSION,
		queries: queries.map(({ promise: _, ...query }) => ({ ...query, state: asRestored(query.state) })),
	}
}

const nameFor = customerId => `cache:${customerId}`
let stopSaving

/** Loads a customer's kept queries, and keeps them from now on. */
export const openCache = async customerId => {
	stopSaving?.()
	const name = nameFor(customerId)
	const saved = await storage.read(name).catch(() => null)
	if (saved?.version === VERSION) hydrate(queryClient, saved, { defaultOptions: { queries: KEPT } })

	// A full disk costs her the offline copy, and nothing else.
	const save = throttle(
		() => storage.write(name, snapshot(), withoutFullNumbers).catch(() => {}),
		SAVE_EVERY_MS,
	)
	const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
		if (action?.type === 'success' && query.meta?.kept) save()
	})
	stopSaving = () => {
		unsubscribe()
		save.cancel()
	}
}

/** Forgets all that is cached for a customer, in memory and on the phone. */
export const wipeCache = customerId => {
	stopSaving?.()
	queryClient.clear()
	return storage.remove(nameFor(customerId))
}
