import { z } from 'zod'
import { DESK_ACTIONS } from '../../banking/desk/actions.js'
import { id } from '../../platform/identifiers.js'
import { instant, listOf, text, typedText } from '../http/fields.js'
import { Operation } from '../schemas/operations.js'
import { RequestFacts } from '../schemas/support.js'

const Advisor = z.object({ id, name: text })

export const Credentials = z.object({ username: typedText, password: typedText })
export const DeskSession = z.object({ token: text, advisor: Advisor })
export const DeskAction = z.object({ action: z.enum(DESK_ACTIONS) })

const DeskRequest = RequestFacts.extend({
	name: text.nullable().describe('Null for a number that the bank does not know'),
	customerNumber: text.nullable(),
	phone: text.describe('With its country code'),
	phoneLabel: text,
	message: text.nullable().describe('What she texted, beyond the keyword'),
	flag: z.enum(['urgent', 'late']).nullable(),
	claim: z.object({ advisorName: text, until: instant, isMine: z.boolean(), lapsed: z.boolean() }).nullable(),
	payment: Operation.pick({
		type: true,
		status: true,
		amountCents: true,
		recipient: true,
		reference: true,
		trackingKey: true,
		createdAt: true,
	}).nullable(),
	actions: z.array(z.object({ action: text, advisorName: text.nullable(), at: instant })),
})

const DeskList = listOf(DeskRequest).extend({ total: z.int() })

export const Queue = z.object({
	advisor: Advisor,
	now: instant,
	today: z.object({ inTime: z.int(), late: z.int() }),
	callbacks: DeskList,
	deletions: DeskList,
	ended: DeskList,
})
