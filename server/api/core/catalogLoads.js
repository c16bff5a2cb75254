import uniqBy from 'lodash/uniqBy.js'
import { z } from 'zod'
import { textParser } from '../../../rules/text.js'
import { slug } from '../../platform/identifiers.js'
import { typed } from '../http/fields.js'
import { Biller } from '../schemas/catalog.js'
import { NewPoint } from '../schemas/points.js'

const MOST_PER_LOAD = 1000
const MOST_AIRTIME_CENTS = 10_000_00

const compiles = source => {
	try {
		return Boolean(new RegExp(source))
	} catch {
		return false
	}
}

const name = typed(textParser(60))

const NewBiller = Biller.extend({
	name,
	referenceRegex: z
		.string()
		.regex(/^[ -~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters')
		.refine(compiles, 'This is not a regular expression'),
}).strict()

const NewCarrier = z.strictObject({
	id: slug,
	name,
	amountsCents: z.array(z.int().min(1).max(MOST_AIRTIME_CENTS)).min(1).max(30),
})

const loadOf = record =>
	z.strictObject({
		items: z
			.array(record)
			.min(1)
			.max(MOST_PER_LOAD)
			.refine(items => uniqBy(items, 'id').length === items.length, 'An id appears twice'),
	})

/** The body that loads each catalogue, by its table. */
export const CATALOG_LOADS = {
	billers: loadOf(NewBiller),
	carriers: loadOf(NewCarrier),
	points: loadOf(NewPoint),
}
