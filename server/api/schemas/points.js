import { z } from 'zod'
import { cityKey, POINT_KINDS } from '../../../rules/points.js'
import { textParser } from '../../../rules/text.js'
import { slug } from '../../platform/identifiers.js'
import { text, typed } from '../http/fields.js'

export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)

const place = { id: slug, kind: z.enum(POINT_KINDS), latitude, longitude }

export const Point = z.object({
	...place,
	name: text,
	address: text,
	city: text,
	hours: text.nullable(),
	distanceMeters: z.int().optional().describe('In a straight line. Only when `lat` and `lng` were given'),
})

/** A point as the core system loads it, read into its row. */
export const NewPoint = z
	.strictObject({
		...place,
		name: typed(textParser(60)),
		address: typed(textParser(200)),
		city: typed(textParser(60)),
		hours: typed(textParser(100, { optional: true })).nullish(),
	})
	.transform(point => ({ ...point, hours: point.hours ?? null, cityKey: cityKey(point.city) }))
