import { sql } from 'kysely'
import { EARTH_DIAMETER_METERS, readingsOfPlace, searchPoints } from '../../../rules/points.js'

export const MOST_POINTS = 50

// The haversine formula. Differences are rounded to a tenth of a metre, since PostgreSQL refuses a
// product too small for a float.
const metersFrom = (lat, lng) => {
	const haversine = (column, from) => sql`sind(round((${sql.ref(column)} - ${from})::numeric, 6) / 2) ^ 2`
	return sql`round(${sql.lit(EARTH_DIAMETER_METERS)} * asin(sqrt(least(1,
		${haversine('latitude', lat)} + cosd(latitude) * cosd(${lat}) * ${haversine('longitude', lng)}))))`
}

// Only a first sieve for `searchPoints`, so that a search does not read every point. It lets "cd" be "ciudad".
const mayMatch = typed => {
	const words = readingsOfPlace(typed).map(
		reading => reading.split(' ').find(word => word !== 'ciudad') ?? '',
	)
	const described = sql`city_key || ' ' || lower(translate(name || ' ' || address, 'ÁÉÍÓÚÜÑáéíóúüñ', 'aeiouunaeiouun'))`
	return row => row.or(words.map(word => sql`strpos(${described}, ${word}) > 0`))
}

/** Branches and ATMs: the nearest to a place first, or those of a city or a neighbourhood. */
export const findPoints = async (db, { lat, lng, city }) => {
	let query = db.selectFrom('points').selectAll()
	if (lat !== undefined)
		query = query.select(metersFrom(lat, lng).as('distanceMeters')).orderBy('distanceMeters')
	query = query.orderBy('cityKey').orderBy('kind', 'desc').orderBy('name')
	if (!city) return query.limit(MOST_POINTS).execute()
	return searchPoints(await query.where(mayMatch(city)).execute(), city).slice(0, MOST_POINTS)
}
