import mapValues from 'lodash/mapValues.js'
import uniqBy from 'lodash/uniqBy.js'
import { z } from 'zod'
import { compilePattern } from '../../../rules/bills.js'
import { textParser } from '../../../rules/text.js'
import { slug } from '../../platform/identifiers.js'
import { typed } from '../http/fields.js'
import { Biller, NewBank } from '../schemas/catalog.js'
import { NewPoint } from '../schemas/points.js'

const MOST_PER_LOAD = 1000
const MOST_AIRTIME_CENTS = 10_000_00

const name = typed(textParser(60))

const NewBiller = Biller.extend({
	name,
	referenceRegex: z
		.string()
		.regex(/^[ -~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters')
		.refine(compilePattern, 'Expected a regular expression, with no lookaround or back-reference'),
}).strict()

const NewCarrier = z.strictObject({
	id: slug,
	name,
	amountsCents: z.array(z.int().min(1).max(MOST_AIRTIME_CENTS)).min(1).max(30),
})

/** The field that tells a catalogue's records apart. */
export const keyOf = table => (table === 'banks' ? 'code' : 'id')

const loadOf = (record, table) =>
	z.strictObject({
		items: z
			.array(record)
			.min(1)
			.max(MOST_PER_LOAD)
			.refine(
				items => uniqBy(items, keyOf(table)).length === items.length,
				`${table === 'banks' ? 'A code' : 'An id'} appears twice`,
			),
	})

/** The body that loads each catalogue, by its table. */
export const CATALOG_LOADS = mapValues(
	{ banks: NewBank, billers: NewBiller, carriers: NewCarrier, points: NewPoint },
	loadOf,
)
