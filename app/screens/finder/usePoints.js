import { keepPreviousData, useQuery } from '@tanstack/react-query'
import sortBy from 'lodash/sortBy'
import { useEffect, useState } from 'react'
import { metersBetween, parseCity, searchPoints } from '../../../rules/points'
import { cityPointsQuery, nearbyPointsQuery, savedPointsQuery } from '../../api/points'
import { askLocation } from '../../device/location'
import { errorMessage } from '../../i18n/errors'
import { useOnline } from '../../session/connectivity'

const TYPING_PAUSE_MS = 300

// From where she is now, so that a saved point never shows the distance from where she once was.
const measuredFrom = (place, points) =>
	sortBy(
		points.map(point => ({ ...point, distanceMeters: metersBetween(place, point) })),
		'distanceMeters',
	)

/**
 * The points of the city that she types in `field`, or else those near her. `place` is undefined
 * while the phone is being asked, and null if it will not or cannot say. While the bank cannot
 * answer, they are found among those saved on the phone, and `onlySaved` is true.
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

	const saved = useQuery(savedPointsQuery).data
	const onlySaved = Boolean(saved && !query.data && (!online || query.isError))
	const points = onlySaved ? (city ? searchPoints(saved, city) : saved) : (query.data ?? [])

	return {
		query,
		found: place ? measuredFrom(place, points) : points,
		onlySaved,
		place,
		nearby,
		field: { value: typed, onChangeText: setTyped, error: problem && errorMessage(problem) },
	}
}
