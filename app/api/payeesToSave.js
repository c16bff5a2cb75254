import { keepOnPhone, queryClient } from './cache'
import { addPayee } from './payees'

const NAME = ['payeesToSave']
const MOST_WAITING = 10

// Only billers and phones are saved along with a payment, so none holds an account or card number.
keepOnPhone(NAME, payees => payees)

const waiting = () => queryClient.getQueryData(NAME) ?? []
const without = payee => waiting().filter(other => other.idempotencyKey !== payee.idempotencyKey)

/** Saves a payee. Resolves to the error if that failed; after a lost answer it stays for `saveWaitingPayees`. */
export const savePayeeOrWait = async payee => {
	queryClient.setQueryData(NAME, [...without(payee), payee].slice(-MOST_WAITING))
	const error = await addPayee(payee).then(
		() => undefined,
		failure => failure,
	)
	if (!error?.unanswered) queryClient.setQueryData(NAME, without(payee))
	return error?.code === 'duplicate_payee' ? undefined : error
}

// A lost answer has Home read again, which is what calls this.
const REST_MS = 5000
let lastTriedAt = 0

/** Tries again those that are waiting, and calls `onRefused(payee)` for each that the bank turns down. */
export const saveWaitingPayees = async onRefused => {
	if (!waiting().length || Math.abs(Date.now() - lastTriedAt) < REST_MS) return
	for (const payee of waiting()) {
		lastTriedAt = Date.now()
		const error = await savePayeeOrWait(payee)
		lastTriedAt = Date.now()
		if (error?.unanswered) return
		if (error) onRefused(payee)
	}
}
