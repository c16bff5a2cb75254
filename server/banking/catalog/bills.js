import { sql } from 'kysely'
import { operationUnavailable, Refusal, ruleRefusal } from '../../platform/refusal.js'

/** The `destination` of every payment for one bill. */
export const billDestination = (biller, reference) => `${biller.id}:${reference}`

export const billPaid = () =>
	new Refusal(422, 'bill_paid', 'Nothing is due on this bill', { field: 'reference' })

export const billPending = () =>
	new Refusal(422, 'bill_pending', 'A payment for this bill is still pending. Do not pay it again', {
		field: 'reference',
	})

/**
 * The payments that a biller may not have counted when it was asked, whoever made them: those still
 * pending, and those completed since. Given `{destination, askedAt}`s, it maps each such bill to that status.
 */
export const paymentsSince = async (db, quotes) => {
	if (!quotes.length) return new Map()
	const { rows } = await sql`
		select o.destination, o.status
		from unnest(${quotes.map(quote => quote.destination)}::text[], ${quotes.map(quote => quote.askedAt.toISOString())}::timestamptz[])
			as quote(destination, asked_at)
		join operations o on o.type = 'bill' and o.destination = quote.destination
		where o.status = 'pending' or o.status = 'completed' and o.settled_at > quote.asked_at`.execute(db)
	return new Map(rows.map(({ destination, status }) => [destination, status]))
}

/**
 * Asks the biller what a reference owes. The answer is `{amountCents}`, with null where the customer
 * chooses the amount, or a refusal. It calls the network, so it never runs inside a transaction.
 */
export const quoteBill = async (context, biller, reference) => {
	if (!context.network.types.includes('bill')) return operationUnavailable()
	if (biller.amountMode === 'user_entered') return { amountCents: null }
	// A biller shows a bill as owed until its payment settles.
	const destination = billDestination(biller, reference)
	const paid = await paymentsSince(context.db, [{ destination, askedAt: context.clock.now() }])
	if (paid.get(destination) === 'pending') return billPending()
	try {
		const bill = await context.network.lookUpBill({ billerId: biller.id, reference })
		if (!bill)
			return new Refusal(422, 'bill_not_found', 'The biller does not know this reference', {
				field: 'reference',
			})
		if (!bill.amountCents) return billPaid()
		return { amountCents: bill.amountCents }
	} catch (err) {
		context.log.warn({ err }, 'bill look-up failed')
		return ruleRefusal('biller_unavailable')
	}
}
