import { stepsTo } from '../../../rules/operations.js'
import { BANK_ACCOUNTS, withBooks } from '../../ledger/books.js'
import { findById } from '../../platform/db/findById.js'
import { entryFor } from './plans.js'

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
	reported === status || reported === 'pending' || (reported === 'completed' && status === 'returned')

/** Applies what a network says of an operation, and returns the operation. Reports may repeat or come late. */
export const applyReport = (context, id, { status, reason = null }) =>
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
			return operation
		}
		for (const step of steps) STEPS[step](books, operation, { account, customer })
		const changes = { status, reason, settledAt: books.now, nextAttemptAt: null }
		await books.db.updateTable('operations').set(changes).where('id', '=', id).execute()
		return { ...operation, ...changes }
	})
