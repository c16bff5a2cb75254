import { fields, keepOnPhone } from './cache'
import { client } from './client'

const keptPoint = fields(
	'id',
	'kind',
	'name',
	'address',
	'city',
	'hours',
	'latitude',
	'longitude',
	'distanceMeters',
)

keepOnPhone(['points', 'nearby'], points => points.map(keptPoint))
keepOnPhone(['points', 'city', null], points => points.map(keptPoint))

const fetchPoints = params => async () => (await client.get('/points', params)).items

// Three decimals are about 100 m, which is all that the bank needs to know.
const roughly = degrees => degrees.toFixed(3)

/** The points nearest to a place. The last answer is kept on the phone; the place is not. */
export const nearbyPointsQuery = ({ latitude, longitude }) => ({
	queryKey: ['points', 'nearby'],
	queryFn: fetchPoints({ lat: roughly(latitude), lng: roughly(longitude) }),
	staleTime: 0,
})

/** The points of the cities whose name contains `city`. Only the list for no city is kept on the phone. */
export const cityPointsQuery = city => ({
	queryKey: ['points', 'city', city || null],
	queryFn: fetchPoints({ city }),
})
