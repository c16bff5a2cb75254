import { z } from 'zod'
import { BILLER_CATEGORIES } from '../../../rules/bills.js'
import { slug } from '../../platform/identifiers.js'
import { cents, text } from '../http/fields.js'

export const Bank = z.object({ code: text, name: text })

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
