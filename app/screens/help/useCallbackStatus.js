import { useIsFocused } from '@react-navigation/native'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useReducer } from 'react'
import { MINUTE_MS } from '../../../rules/calendar'
import { CALLBACK_MINUTES, callbackStage } from '../../../rules/help'
import { KEPT, queryClient } from '../../api/cache'
import { doubtLatestCallback, latestCallbackQuery } from '../../api/support'
import { useSession } from '../../session/session'

// How long a request that ended, or a tap that led to none, is still worth her attention.
const NEWS_MS = CALLBACK_MINUTES * MINUTE_MS

// Kept on the phone, since a cheap one may end the app while she is in the SMS app.
const attemptQuery = { ...KEPT, queryKey: ['callbackAttempt'], queryFn: skipToken }

/** Notes the outcome of a tap. Unless the bank is known to hold her request, it is read again when it can be. */
export const noteAttempt = outcome => {
	const isHeld = outcome === 'opened' || outcome === 'joined'
	queryClient.setQueryData(attemptQuery.queryKey, isHeld ? {} : { outcome, at: Date.now() })
	if (!isHeld) doubtLatestCallback()
}

/** What became of her last tap: its outcome until the bank is read again, then `missing` or nothing. */
const doubtAbout = (attempt, { data, dataUpdatedAt }) => {
	if (!attempt?.outcome || Math.abs(Date.now() - attempt.at) > NEWS_MS) return undefined
	if (dataUpdatedAt <= attempt.at) return attempt.outcome
	const { request, clockOffsetMs } = data
	const arrived = request && (!request.endedAt || Date.parse(request.endedAt) > attempt.at + clockOffsetMs)
	return arrived ? undefined : 'missing'
}

const useTicks = everyMs => {
	const [, tick] = useReducer(count => count + 1, 0)
	useEffect(() => {
		if (!everyMs) return undefined
		const timer = setInterval(tick, everyMs)
		return () => clearInterval(timer)
	}, [everyMs])
}

/**
 * Where her callback stands. While one is open or in doubt, and only while this screen is in front, the
 * bank is asked again every `pollMs` and the time is read again every `tickMs`.
 *
 * - `request`, `stage`: the open request, or one that has just ended
 * - `now`: the time by the bank's clock
 * - `doubt`: `drafted`, `unconfirmed`, `notMade` or `missing`, after a tap that led to no known request
 */
export const useCallbackStatus = ({ pollMs, tickMs }) => {
	const hasToken = useSession(session => Boolean(session.user))
	const inFront = useIsFocused()
	const attempt = useQuery(attemptQuery).data
	const isUnsettled = state => state.data?.request?.status === 'open' || Boolean(doubtAbout(attempt, state))
	const query = useQuery({
		...latestCallbackQuery,
		enabled: hasToken && inFront,
		refetchInterval: ({ state }) => isUnsettled(state) && pollMs,
	})
	useTicks(inFront && isUnsettled(query) && tickMs)

	const latest = query.data?.request
	const now = Date.now() + (query.data?.clockOffsetMs ?? 0)
	const doubt = doubtAbout(attempt, query)
	const isNews = latest && (!latest.endedAt || (!doubt && now - Date.parse(latest.endedAt) < NEWS_MS))
	const request = isNews ? latest : undefined
	return { query, hasToken, now, doubt, request, stage: request && callbackStage(request, now) }
}
