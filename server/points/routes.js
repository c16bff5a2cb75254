import { sql } from 'kysely'
import { z } from 'zod'
import { cityKey, parseCity } from '../../rules/points.js'
import { listOf, typed } from '../http/fields.js'
import { latitude, longitude, Point } from './schemas.js'

const MOST_POINTS = 50
const EARTH_DIAMETER_METERS = 12_742_000

// Number('') is 0, which would place her in the Gulf of Guinea.
const degrees = range => z.string().trim().min(1).transform(Number).pipe(range).optional()

const PointQuery = z
	.object({ lat: degrees(latitude), lng: degrees(longitude), city: typed(parseCity).optional() })
	.refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
		message: 'Give both lat and lng, or neither',
		path: ['lat'],
	})

// The haversine formula. Differences are rounded to a tenth of a metre, since PostgreSQL refuses a
// product too small for a float.
const metersFrom = (lat, lng) => {
	const haversine = (column, from) => sql`sind(round((${sql.ref(column)} - ${from})::numeric, 6) / 2) ^ 2`
	return sql`round(${sql.lit(EARTH_DIAMETER_METERS)} * asin(sqrt(least(1,
		${haversine('latitude', lat)} + cosd(latitude) * cosd(${lat}) * ${haversine('longitude', lng)}))))`
}

const findPoints = (db, { lat, lng, city }) => {
	let query = db.selectFrom('points').selectAll()
	if (city) query = query.where(sql`strpos(city_key, ${cityKey(city)}) > 0`)
	if (lat !== undefined)
		query = query.select(metersFrom(lat, lng).as('distanceMeters')).orderBy('distanceMeters')
	return query.orderBy('cityKey').orderBy('kind', 'desc').orderBy('name').limit(MOST_POINTS).execute()
}

export const pointRoutes = async (app, { bank }) => {
	app.get(
		'/points',
		{
			schema: {
				summary: `Up to ${MOST_POINTS} branches and ATMs: the nearest first, or by any part of a city's name`,
				querystring: PointQuery,
				response: { 200: listOf(Point) },
			},
		},
		async ({ query }) => ({ items: await findPoints(bank.db, query) }),
	)
}
