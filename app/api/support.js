import { fields, keepOnPhone, listQuery, queryClient, refresh } from './cache'
import { bankNow, client } from './client'

const PAST_SHOWN = 10
const LATEST = ['latestCallback']

// prettier-ignore
const keptRequest = fields(
	'id', 'kind', 'channel', 'status', 'reference', 'phone', 'topic', 'createdAt', 'dueBy', 'lastTriedAt',
	'chasedAt', 'endedAt', 'cancelled', 'operationId',
)

keepOnPhone(LATEST, ({ request, clockOffsetMs }) => ({
	request: request && keptRequest(request),
	clockOffsetMs,
}))

/** Her last few callbacks, newest first. */
export const callbacksQuery = listQuery(
	'callbacks',
	`/support-requests?kind=callback&limit=${PAST_SHOWN}`,
	keptRequest,
)

// The offset is kept beside the request, so that its countdown is right after a restart with no data.
const asLatest = request => {
	const before = queryClient.getQueryData(LATEST)?.request
	if (before && (before.id !== request?.id || before.status !== request.status)) refresh('callbacks')
	return { request, clockOffsetMs: bankNow() - Date.now() }
}

/** Her newest callback, which is the open one if there is one, as `{request, clockOffsetMs}`. */
export const latestCallbackQuery = {
	queryKey: LATEST,
	queryFn: async () =>
		asLatest((await client.get('/support-requests', { kind: 'callback', limit: 1 })).items[0] ?? null),
}

/** Has the newest callback read again at the next chance: on reconnecting, or on coming back to the app. */
export const markLatestCallbackStale = () =>
	queryClient.invalidateQueries({ queryKey: LATEST, refetchType: 'none' })

const remember = async request => {
	// A read that set out before this answer would otherwise replace it.
	await queryClient.cancelQueries({ queryKey: LATEST })
	queryClient.setQueryData(LATEST, asLatest(request))
	return request
}

/** Opens a callback, or joins the open one. It was opened by this call if it has the same `idempotencyKey`. */
export const requestCallback = async details =>
	remember(await client.post('/support-requests', { kind: 'callback', ...details }))

export const cancelCallback = async id => remember(await client.post(`/support-requests/${id}/cancel`))
