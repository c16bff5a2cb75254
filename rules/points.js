import { foldText, textParser } from './text.js'

export const POINT_KINDS = ['branch', 'atm']

export const parseCity = textParser(60, { optional: true })

const CAPITAL = /^(cdmx|(mexico )?d ?f|distrito federal|mexico city|cd (de )?mexico)$/

/** The form in which cities are searched: no case, accents or punctuation, and one name for the capital. */
export const cityKey = city => {
	const key = foldText(city.replace(/[.,]/g, ' '))
	return CAPITAL.test(key) ? 'ciudad de mexico' : key
}

// The states as people write them after a town, and the country.
const STATES =
	`aguascalientes|ags|baja california( sur)?|b ?c( ?s)?|campeche|camp|chiapas|chis|chihuahua|chih|
coahuila|coah|colima|col|durango|dgo|guanajuato|gto|guerrero|gro|hidalgo|hgo|jalisco|jal|michoacan|mich|morelos|mor|
nayarit|nay|nuevo leon|n ?l|oaxaca|oax|puebla|pue|queretaro|qro|quintana roo|q ?roo|san luis potosi|s ?l ?p|
sinaloa|sin|sonora|son|tabasco|tab|tamaulipas|tamps?|tlaxcala|tlax|veracruz|ver|yucatan|yuc|zacatecas|zac|
(estado|edo|ciudad|cd)( de)? mex(ico)?|edomex|cdmx|d ?f|distrito federal|mexico|mex|mx`.replace(/\n/g, '')
const TRAILING_STATES = new RegExp(`( (${STATES}))+$`)

const spelledOut = text => cityKey(text).replace(/\bcd\b/g, 'ciudad')

/** What she may mean by a typed place, the likeliest first: all of it, and then it without its state. */
export const readingsOfPlace = typed => {
	const whole = spelledOut(typed)
	const town = whole.replace(TRAILING_STATES, '')
	return town === whole || / de$/.test(town) ? [whole] : [whole, spelledOut(town)]
}

const inCity = reading => point => spelledOut(point.city).includes(reading)

const hasEveryWord = reading => point => {
	const described = ` ${spelledOut(`${point.name} ${point.address} ${point.city}`)}`
	return reading.split(' ').every(word => described.includes(` ${word}`))
}

/** The points of the city that she typed. If no city fits, those that have her words in their name or address. */
export const searchPoints = (points, typed) => {
	const readings = readingsOfPlace(typed)
	const tests = [...readings.map(inCity), ...readings.map(hasEveryWord)]
	const fits = tests.find(test => points.some(test))
	return fits ? points.filter(fits) : []
}

export const EARTH_DIAMETER_METERS = 12_742_000

/** The distance in a straight line between two `{latitude, longitude}`, by the haversine formula. */
export const metersBetween = (from, to) => {
	const radians = degrees => (degrees * Math.PI) / 180
	const haversine = field => Math.sin(radians(to[field] - from[field]) / 2) ** 2
	const narrowing = Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude))
	const share = Math.min(1, haversine('latitude') + narrowing * haversine('longitude'))
	return Math.round(EARTH_DIAMETER_METERS * Math.asin(Math.sqrt(share)))
}
