export const OPERATION_TYPES = [
	'transfer_internal',
	'transfer_interbank',
	'credit_payment',
	'bill',
	'airtime',
	'donation',
	'pocket_move',
]

/** The types that an outside network must accept. They start pending; the rest complete at once. */
export const NETWORK_TYPES = ['transfer_interbank', 'bill', 'airtime']

export const OPERATION_STATUSES = ['pending', 'completed', 'rejected', 'returned']

/** A pocket move keeps the money in her own account, so it alone needs no PIN. */
export const needsPin = type => type !== 'pocket_move'

/**
 * The statuses that an operation passes through when its network reports `reported`. None for a
 * repeat, a late report or an impossible one; two when a return overtakes its completion.
 */
export const stepsTo = ({ type, status }, reported) => {
	if (reported === 'returned') {
		if (type !== 'transfer_interbank') return []
		return { pending: ['completed', 'returned'], completed: ['returned'] }[status] ?? []
	}
	return status === 'pending' && reported !== 'pending' ? [reported] : []
}

/** What an account has available once a payment is made. Only a move out of a pocket adds to it. */
export const availableAfter = (availableCents, { direction, amountCents }) =>
	availableCents + (direction === 'out' ? amountCents : -amountCents)
