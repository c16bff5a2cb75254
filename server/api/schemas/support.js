import { z } from 'zod'
import { HELP_TOPICS } from '../../../rules/help.js'
import { id } from '../../platform/identifiers.js'
import { instant, text } from '../http/fields.js'

export const requestKind = z.enum(['callback', 'data_deletion'])
const channel = z.enum(['sms', 'app'])
const topic = z.enum(HELP_TOPICS)

export const NewSupportRequest = z.discriminatedUnion('kind', [
	z.object({
		kind: z.literal('callback'),
		channel,
		idempotencyKey: id.nullish().describe('A copy with the same key opens nothing, even after a cancel'),
		topic: topic.nullish(),
		operationId: id.nullish(),
	}),
	z.object({ kind: z.literal('data_deletion') }),
])

/** The fields that the customer and the desk both see. */
export const RequestFacts = z.object({
	id,
	kind: requestKind,
	channel,
	status: z.enum(['open', 'contacted', 'closed']),
	reference: text,
	phone: text.describe('The number that an advisor calls'),
	topic: topic.nullable(),
	createdAt: instant,
	dueBy: instant.describe('30 minutes after createdAt for a callback, and 20 days for a deletion'),
	lastTriedAt: instant.nullable().describe('When an advisor last called and had no answer'),
	chasedAt: instant.nullable().describe('When she last asked again after the due time'),
	endedAt: instant.nullable(),
	cancelled: z.boolean().describe('Whether it was she who closed it'),
})

export const SupportRequest = RequestFacts.extend({
	userId: id,
	operationId: id.nullable(),
	idempotencyKey: id.nullable().describe('The key of the call that opened it'),
})

/** A request as its customer sees it. */
export const requestView = (request, customer) => ({ ...request, userId: customer.id, phone: customer.phone })
