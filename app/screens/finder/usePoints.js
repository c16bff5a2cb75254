import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { parseCity } from '../../../rules/points'
import { cityPointsQuery, nearbyPointsQuery } from '../../api/points'
import { askLocation } from '../../device/location'
import { errorMessage } from '../../i18n/errors'
import { useOnline } from '../../session/connectivity'

const TYPING_PAUSE_MS = 300

/**
 * The points of the city that she types in `field`, or else those near her. `place` is undefined
 * while the phone is being asked, and null if it will not or cannot say.
 */
export const usePoints = () => {
	const online = useOnline()
	const [place, setPlace] = useState()
	const [typed, setTyped] = useState('')
	const [city, setCity] = useState(null)
	const { value, problem } = parseCity(typed)

	useEffect(() => {
		askLocation().then(setPlace)
	}, [])

	useEffect(() => {
		if (problem) return undefined
		const pause = setTimeout(() => setCity(value), TYPING_PAUSE_MS)
		return () => clearTimeout(pause)
	}, [value, problem])

	const nearby = Boolean(place && !city)
	const query = useQuery({
		...(nearby ? nearbyPointsQuery(place) : cityPointsQuery(city)),
		enabled: Boolean(city) || place !== undefined,
		// Offline no answer is on its way, and another city's list must not stand in for it.
		placeholderData: online ? keepPreviousData : undefined,
	})

	return {
		query,
		place,
		nearby,
		field: { value: typed, onChangeText: setTyped, error: problem && errorMessage(problem) },
	}
}
