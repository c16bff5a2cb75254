import keyBy from 'lodash/keyBy.js'
import map from 'lodash/map.js'
import { stepsTo } from '../../../rules/operations.js'
import { BANK_ACCOUNTS, withBooks } from '../../ledger/books.js'
import { found } from '../../platform/refusal.js'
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

const settle = (context, books, operation, rows, { status, reason, isFirstAnswer }) => {
	const steps = stepsTo(operation, status)
	if (!steps.length) {
		if (!isRepeatOrLate(operation, status)) {
			context.log.error(
				{ operationId: operation.id, stored: operation.status, reported: status },
				'network contradicts itself',
			)
		}
		return { operation }
	}
	for (const step of steps) STEPS[step](books, operation, rows)
	const isAwaited = isFirstAnswer && books.now - operation.createdAt < SURELY_WAITING_MS
	return recordEnding(context, books, rows.customer, operation, { status, reason, isAwaited })
}

const settleTogether = (context, reports) =>
	withBooks(context, async books => {
		const ofOperations = books.db.selectFrom('operations').where('id', 'in', map(reports, 'id'))
		const owners = await ofOperations.select(['customerId', 'sourceAccountId']).execute()
		const customers = keyBy(await books.lockCustomers(map(owners, 'customerId')), 'id')
		const accounts = keyBy(await books.lockAccounts(map(owners, 'sourceAccountId')), 'id')
		// Read under the locks: another report may have held them first.
		const operations = keyBy(await ofOperations.selectAll().execute(), 'id')

		const outcomes = []
		for (const report of reports) {
			const operation = found(operations[report.id])
			const rows = { customer: customers[operation.customerId], account: accounts[operation.sourceAccountId] }
			const outcome = await settle(context, books, operation, rows, report)
			operations[report.id] = outcome.operation
			outcomes.push(outcome)
		}
		return outcomes
	})

/**
 * Applies what networks say of operations, `{id, status, reason?, isFirstAnswer?}` each, in one transaction,
 * and returns the operations. Reports may repeat or come late. `isFirstAnswer` marks one that answers its
 * order's first sending.
 */
export const applyReports = async (context, reports) => {
	const outcomes = await settleTogether(context, reports)
	for (const { text } of outcomes) if (text) deliverText(context, text)
	return map(outcomes, 'operation')
}

/** `applyReports` for one operation. */
export const applyReport = async (context, id, report) =>
	(await applyReports(context, [{ ...report, id }]))[0]
