import { z } from 'zod'
import { parseCity } from '../../../rules/points.js'
import { findPoints, MOST_POINTS } from '../../banking/points/find.js'
import { listOf, typed } from '../http/fields.js'
import { latitude, longitude, Point } from '../schemas/points.js'

// Number('') is 0, which would place her in the Gulf of Guinea.
const degrees = range => z.string().trim().min(1).transform(Number).pipe(range).optional()

const PointQuery = z
	.object({ lat: degrees(latitude), lng: degrees(longitude), city: typed(parseCity).optional() })
	.refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
		message: 'Give both lat and lng, or neither',
		path: ['lat'],
	})

export const pointRoutes = async (app, { context }) => {
	app.get(
		'/points',
		{
			schema: {
				summary: `Up to ${MOST_POINTS} branches and ATMs: the nearest first, or by a city or neighbourhood as people write it`,
				querystring: PointQuery,
				response: { 200: listOf(Point) },
			},
		},
		async ({ query }) => ({ items: await findPoints(context.db, query) }),
	)
}
