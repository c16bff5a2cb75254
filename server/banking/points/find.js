import { sql } from 'kysely'
import { cityKey } from '../../../rules/points.js'

export const MOST_POINTS = 50
const EARTH_DIAMETER_METERS = 12_742_000

// The haversine formula. Differences are rounded to a tenth of a metre, since PostgreSQL refuses a
// product too small for a float.
const metersFrom = (lat, lng) => {
	const haversine = (column, from) => sql`sind(round((${sql.ref(column)} - ${from})::numeric, 6) / 2) ^ 2`
	return sql`round(${sql.lit(EARTH_DIAMETER_METERS)} * asin(sqrt(least(1,
		${haversine('latitude', lat)} + cosd(latitude) * cosd(${lat}) * ${haversine('longitude', lng)}))))`
}

/** Branches and ATMs: the nearest to a place first, or those of a city. */
export const findPoints = (db, { lat, lng, city }) => {
	let query = db.selectFrom('points').selectAll()
	if (city) query = query.where(sql`strpos(city_key, ${cityKey(city)}) > 0`)
	if (lat !== undefined)
		query = query.select(metersFrom(lat, lng).as('distanceMeters')).orderBy('distanceMeters')
	return query.orderBy('cityKey').orderBy('kind', 'desc').orderBy('name').limit(MOST_POINTS).execute()
}
