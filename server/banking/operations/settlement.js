import { stepsTo } from '../../../rules/operations.js'
import { BANK_ACCOUNTS, withBooks } from '../../ledger/books.js'
import { findById } from '../../platform/db/findById.js'
import { recordEnding } from '../home/endings.js'
import { deliverText } from '../sms/outbox.js'
import { entryFor } from './plans.js'

/** How long a payment waits for its network before it answers `pending`. */
export const NETWORK_WAIT_MS = 2000

// Leaves the commit time to land within the wait. Any later, she is sent a text to be safe.
const SURELY_WAITING_MS = NETWORK_WAIT_MS - 500

const STEPS = {
	completed: (books, operation, { account }) => {
		books.hold(account, -operation.amountCents)
		books.post(account, BANK_ACCOUNTS.settlement, operation.amountCents, entryFor(operation))
	},
	rejected: (books, operation, { account, customer }) => {
		books.hold(account, -operation.amountCents)
		books.countOutgoing(customer, operation.limitDate, -operation.amountCents)
	},
	returned: (books, operation, { account, customer }) => {
		const entry = { ...entryFor(operation), kind: 'return', creditLabel: operation.recipient.name }
		books.post(BANK_ACCOUNTS.settlement, account, operation.amountCents, entry)
		books.countOutgoing(customer, operation.limitDate, -operation.amountCents)
	},
}

const isRepeatOrLate = ({ status }, reported) =>
	reported === status ||
	reported === 'pending' ||
	(reported === 'completed' && ['returned', 'reversed'].includes(status))

const settle = (context, id, { status, reason, isFirstAnswer }) =>
	withBooks(context, async books => {
		const { customerId, sourceAccountId } = await findById(books.db, 'operations', id)
		const [customer] = await books.lockCustomers([customerId])
		const [account] = await books.lockAccounts([sourceAccountId])
		// Read again: another report may have held the lock first.
		const operation = await findById(books.db, 'operations', id)

		const steps = stepsTo(operation, status)
		if (!steps.length) {
			if (!isRepeatOrLate(operation, status)) {
				context.log.error(
					{ operationId: id, stored: operation.status, reported: status },
					'network contradicts itself',
				)
			}
			return { operation }
		}
		for (const step of steps) STEPS[step](books, operation, { account, customer })
		const isAwaited = isFirstAnswer && books.now - operation.createdAt < SURELY_WAITING_MS
		return recordEnding(context, books, customer, operation, { status, reason, isAwaited })
	})

/**
 * Applies what a network says of an operation, and returns the operation. Reports may repeat or come late.
 * `isFirstAnswer` marks the one that answers the order's first sending.
 */
export const applyReport = async (context, id, report) => {
	const { operation, text } = await settle(context, id, report)
	if (text) deliverText(context, text)
	return operation
}
