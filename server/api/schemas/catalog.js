import { z } from 'zod'
import { BILLER_CATEGORIES } from '../../../rules/bills.js'
import { textParser } from '../../../rules/text.js'
import { slug } from '../../platform/identifiers.js'
import { cents, text, typed } from '../http/fields.js'

export const bankCode = z
	.string()
	.regex(/^\d{3}$/, 'Expected three digits')
	.describe("The start of the bank's interbank keys")

export const Bank = z.object({
	code: bankCode,
	name: text,
	otherNames: z.array(text).describe('Former and everyday names'),
})

/** A bank as the core system loads it. The other names that it is known by stay. */
export const NewBank = z.strictObject({ code: bankCode, name: typed(textParser(60)) })

export const Biller = z.object({
	id: slug,
	name: text,
	category: z.enum(BILLER_CATEGORIES),
	referenceRegex: text.describe(
		'Matches every accepted form. Its first captured group is the short reference',
	),
	amountMode: z.enum(['fixed_from_biller', 'user_entered']),
})

export const Carrier = z.object({ id: slug, name: text, amountsCents: z.array(cents) })
