import { addMinutes, bankDate } from '../../../rules/calendar.js'
import { availableCents, dailyLeftCents, REPEAT_WARNING_MINUTES } from '../../../rules/limits.js'
import { FEE_CENTS } from '../../../rules/money.js'
import { availableAfter } from '../../../rules/operations.js'
import { gathered } from '../../platform/batcher.js'
import { keyIs, prepared } from '../../platform/db/prepared.js'
import { readRequests } from './load.js'
import { planOperation } from './plan.js'
import { quoteFor } from './quote.js'

const readSlips = prepared(`
	select
		(select created_at from operations
			where ${keyIs('customer_id', 'r.customer_id')} and created_at > $4
				and (destination, amount_cents) = (r.destination, r.amount_cents) and status in ('pending', 'completed')
			order by customer_id desc, created_at desc limit 1) as "repeatedAt",
		(select max(created_at) from (
			select created_at from operations
			where ${keyIs('customer_id', 'r.customer_id')} and destination = r.destination and status = 'pending'
			order by customer_id offset 0
		) pending) as "pendingAt"
	from unnest($1::uuid[], $2::text[], $3::bigint[]) with ordinality as r(customer_id, destination, amount_cents, position)
	order by position`)

/** When she last made this same payment, if lately, and since when any payment to its recipient is pending. */
const slipWarnings = gathered(({ db, clock }, payments) =>
	readSlips(
		db,
		...['customerId', 'destination', 'amountCents'].map(field => payments.map(payment => payment[field])),
		addMinutes(clock.now(), -REPEAT_WARNING_MINUTES),
	),
)

const readRequest = gathered(({ db }, requests) => readRequests(db, requests))

/** What a payment would do, from the same plan that a submit follows. Nothing is locked or stored. */
export const previewOperation = async (context, { token, customer, payment }) => {
	const request = await readRequest(context, {
		customer,
		payment,
		quote: await quoteFor(context, token, payment),
	})
	const today = bankDate(context.clock.now())
	const { amountCents, destination, details } = planOperation(context, today, request)
	return {
		amountCents,
		feeCents: FEE_CENTS,
		availableAfterCents: availableAfter(availableCents(request.source), { ...payment, amountCents }),
		dailyLeftCents: dailyLeftCents(customer, today),
		split: details?.split,
		...(await slipWarnings(context, { customerId: customer.id, destination, amountCents })),
	}
}
