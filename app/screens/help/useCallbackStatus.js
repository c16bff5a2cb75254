import { useIsFocused } from '@react-navigation/native'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useReducer } from 'react'
import { MINUTE_MS } from '../../../rules/calendar'
import { CALLBACK_MINUTES, callbackStage } from '../../../rules/help'
import { fields, keepOnPhone, queryClient } from '../../api/cache'
import { markLatestCallbackStale, latestCallbackQuery } from '../../api/support'
import { useSession } from '../../session/session'

// How long a request that ended, or a tap that led to none, is still worth her attention.
const RECENT_MS = CALLBACK_MINUTES * MINUTE_MS

// Kept on the phone, since a cheap one may end the app while she is in the SMS app.
const attemptQuery = { queryKey: ['callbackAttempt'], queryFn: skipToken }
keepOnPhone(attemptQuery.queryKey, fields('outcome', 'at'))

/** Notes the outcome of a tap. Unless the bank is known to hold her request, it is read again when it can be. */
export const noteAttempt = outcome => {
	const isHeld = outcome === 'opened' || outcome === 'joined'
	queryClient.setQueryData(attemptQuery.queryKey, isHeld ? {} : { outcome, at: Date.now() })
	if (!isHeld) markLatestCallbackStale()
}

/** What became of her last tap: its outcome until the bank is read again, then `missing` or nothing. */
const unresolvedOutcome = (lastTap, { data, dataUpdatedAt }) => {
	if (!lastTap?.outcome || Math.abs(Date.now() - lastTap.at) > RECENT_MS) return undefined
	if (dataUpdatedAt <= lastTap.at) return lastTap.outcome
	const { request, clockOffsetMs } = data
	const arrived = request && (!request.endedAt || Date.parse(request.endedAt) > lastTap.at + clockOffsetMs)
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
 * Where her callback stands. While one is open or unconfirmed, and only while this screen is in front, the
 * bank is asked again every `pollMs` and the time is read again every `tickMs`.
 *
 * - `request`, `stage`: the open request, or one that has just ended
 * - `now`: the time by the bank's clock
 * - `attempt`: `drafted`, `unconfirmed`, `notMade` or `missing`, after a tap that led to no known request
 */
export const useCallbackStatus = ({ pollMs, tickMs }) => {
	const hasToken = useSession(session => Boolean(session.user))
	const inFront = useIsFocused()
	const lastTap = useQuery(attemptQuery).data
	const isUnsettled = state =>
		state.data?.request?.status === 'open' || Boolean(unresolvedOutcome(lastTap, state))
	const query = useQuery({
		...latestCallbackQuery,
		enabled: hasToken && inFront,
		refetchInterval: ({ state }) => isUnsettled(state) && pollMs,
	})
	useTicks(inFront && isUnsettled(query) && tickMs)

	const latest = query.data?.request
	const now = Date.now() + (query.data?.clockOffsetMs ?? 0)
	const attempt = unresolvedOutcome(lastTap, query)
	const isRecent = latest && (!latest.endedAt || (!attempt && now - Date.parse(latest.endedAt) < RECENT_MS))
	const request = isRecent ? latest : undefined
	return { query, hasToken, now, attempt, request, stage: request && callbackStage(request, now) }
}
