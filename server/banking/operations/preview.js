import { addMinutes } from '../../../rules/calendar.js'
import { availableCents, dailyLeftCents, REPEAT_WARNING_MINUTES } from '../../../rules/limits.js'
import { FEE_CENTS } from '../../../rules/money.js'
import { availableAfter } from '../../../rules/operations.js'
import { withBooks } from '../../ledger/books.js'
import { loadRequests } from './load.js'
import { planOperation } from './plan.js'
import { quoteFor } from './submit.js'

const lastRepeat = (books, customer, { destination, amountCents }) =>
	books.db
		.selectFrom('operations')
		.select('createdAt')
		.where(row => row.and({ customerId: customer.id, destination, amountCents }))
		.where('createdAt', '>', addMinutes(books.now, -REPEAT_WARNING_MINUTES))
		.where('status', 'in', ['pending', 'completed'])
		.orderBy('createdAt', 'desc')
		.executeTakeFirst()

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
			repeatedAt: (await lastRepeat(books, customer, plan))?.createdAt ?? null,
		}
	})
}
