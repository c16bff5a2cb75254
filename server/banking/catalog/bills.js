import { operationUnavailable, Refusal } from '../../platform/refusal.js'

/**
 * Asks the biller what a reference owes. The answer is `{amountCents}`, with null where the customer
 * chooses the amount, or a refusal. It calls the network, so it never runs inside a transaction.
 */
export const quoteBill = async (context, biller, reference) => {
	if (!context.network.types.includes('bill')) return operationUnavailable()
	if (biller.amountMode === 'user_entered') return { amountCents: null }
	try {
		const bill = await context.network.lookUpBill({ billerId: biller.id, reference })
		if (!bill)
			return new Refusal(422, 'bill_not_found', 'The biller does not know this reference', {
				field: 'reference',
			})
		if (!bill.amountCents)
			return new Refusal(422, 'bill_paid', 'Nothing is due on this bill', { field: 'reference' })
		return { amountCents: bill.amountCents }
	} catch (err) {
		context.log.warn({ err }, 'bill look-up failed')
		return new Refusal(422, 'biller_unavailable', 'The biller is not answering. Try again later')
	}
}
