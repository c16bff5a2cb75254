import { sql } from 'kysely'
import { addMinutes } from '../../../rules/calendar.js'
import { availableCents, dailyLeftCents, REPEAT_WARNING_MINUTES } from '../../../rules/limits.js'
import { FEE_CENTS } from '../../../rules/money.js'
import { availableAfter } from '../../../rules/operations.js'
import { withBooks } from '../../ledger/books.js'
import { loadRequests } from './load.js'
import { planOperation } from './plan.js'
import { quoteFor } from './submit.js'

/** When she last made this same payment, if lately, and since when any payment to its recipient is pending. */
const slipWarnings = async (books, customer, { destination, amountCents }) => {
	const { rows } = await sql`
		select
			(select max(created_at) from operations
				where (customer_id, destination, amount_cents) = (${customer.id}, ${destination}, ${amountCents})
					and created_at > ${addMinutes(books.now, -REPEAT_WARNING_MINUTES)}
					and status in ('pending', 'completed')) as repeated_at,
			(select max(created_at) from operations
				where (customer_id, destination, status) = (${customer.id}, ${destination}, 'pending')) as pending_at
	`.execute(books.db)
	return rows[0]
}

/** What a payment would do, from the same plan that a submit follows. Nothing is stored. */
export const previewOperation = async (context, { token, customer, payment }) => {
	const quote = await quoteFor(context, token, payment)
	return withBooks(context, async books => {
		const [request] = await loadRequests(books, [{ customer, payment, quote }])
		const plan = planOperation(context, books.today, request)
		return {
			amountCents: plan.amountCents,
			feeCents: FEE_CENTS,
			availableAfterCents: availableAfter(availableCents(request.source), {
				...payment,
				amountCents: plan.amountCents,
			}),
			dailyLeftCents: dailyLeftCents(customer, books.today),
			split: plan.details?.split,
			...(await slipWarnings(books, customer, plan)),
		}
	})
}
