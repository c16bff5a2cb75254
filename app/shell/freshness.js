import minBy from 'lodash/minBy'
import { bankClockOffset } from '../api/client'
import { isConfirmed, useVisitStart } from '../api/visit'
import { connectivity } from '../session/connectivity'

/**
 * The one rule for how far to trust what some queries hold.
 *
 * - `isOffline`: the bank cannot be reached, or has left a read unanswered for 3 s
 * - `isConfirmed`: the bank gave all of it in this visit
 * - `hasFailed`: some of it could not be read again
 * - `saidAt`: when the bank gave the oldest of it, by the bank's clock
 */
export const useFreshness = queries => {
	const visitStart = useVisitStart()
	const isOffline = connectivity(({ online, silent }) => !online || silent)
	const shown = [queries].flat().filter(query => query?.data !== undefined)
	return {
		isOffline,
		isConfirmed: shown.every(query => isConfirmed(query, visitStart)),
		hasFailed: shown.some(query => query.isRefetchError),
		saidAt: shown.length ? minBy(shown, 'dataUpdatedAt').dataUpdatedAt + bankClockOffset() : undefined,
	}
}
