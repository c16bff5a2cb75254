import { skipToken } from '@tanstack/react-query'
import uniqBy from 'lodash/uniqBy'
import { fields, keepOnPhone, queryClient } from './cache'
import { client } from './client'

const MOST_SAVED = 200

const keptPoint = fields('id', 'kind', 'name', 'address', 'city', 'hours', 'latitude', 'longitude')

/** The points that the bank gave last, whatever she searched for. They hold no distance, which would go stale. */
export const savedPointsQuery = { queryKey: ['savedPoints'], queryFn: skipToken }
keepOnPhone(savedPointsQuery.queryKey, points => points.map(keptPoint))

const pointsQuery = params => ({
	queryKey: ['points', params],
	queryFn: async () => {
		const points = (await client.get('/points', params)).items.map(keptPoint)
		queryClient.setQueryData(savedPointsQuery.queryKey, (saved = []) =>
			uniqBy([...points, ...saved], 'id').slice(0, MOST_SAVED),
		)
		return points
	},
})

// Three decimals are about 100 m, which is all that the bank needs to know.
const roughly = degrees => degrees.toFixed(3)

/** The points nearest to a place. */
export const nearbyPointsQuery = ({ latitude, longitude }) =>
	pointsQuery({ lat: roughly(latitude), lng: roughly(longitude) })

/** The points of a city or a neighbourhood as she typed it, or with none, the first of all. */
export const cityPointsQuery = city => pointsQuery({ city })
