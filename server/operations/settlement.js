import { stepsTo } from '../../rules/operations.js'
import { toAscii } from '../../rules/text.js'
import { claimDue } from '../db/claimDue.js'
import { findById } from '../db/findById.js'
import { BANK_ACCOUNTS, withBooks } from '../ledger/books.js'
import { entryFor } from './types.js'

// `bank.network` is the outside world:
//
//   types                              the operation types that it carries
//   submit(order)                      → report; the same id again changes nothing
//   status(id)                         → report, or null if it never received that order
//   lookUpBill({billerId, reference})  → {amountCents}, or null for an unknown reference
//
// A report is {status, reason?}. A call rejects when the answer is unknown.

const ASK_AGAIN_MS = 10_000

/** When to ask again about an operation that is still pending. No timer ever fails one. */
export const nextAttempt = now => new Date(+now + ASK_AGAIN_MS)

const orderFor = operation => ({
	id: operation.id,
	type: operation.type,
	sourceAccountId: operation.sourceAccountId,
	amountCents: operation.amountCents,
	reference: operation.reference,
	...operation.details,
	...(operation.type === 'transfer_interbank' && {
		trackingKey: operation.trackingKey,
		destination: operation.destination,
		bankName: operation.recipient.bankName,
		beneficiaryName: toAscii(operation.recipient.name),
		concept: toAscii(operation.concept ?? '').slice(0, 40),
	}),
})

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

const isOldNews = ({ status }, reported) =>
	reported === status || reported === 'pending' || (reported === 'completed' && status === 'returned')

/** Applies what a network says of an operation, and returns the operation. Reports may repeat or come late. */
export const applyReport = (bank, id, { status, reason = null }) =>
	withBooks(bank, async books => {
		const { customerId, sourceAccountId } = await findById(books.db, 'operations', id)
		const [customer] = await books.lockCustomers([customerId])
		const [account] = await books.lockAccounts([sourceAccountId])
		// Read again: another report may have held the lock first.
		const operation = await findById(books.db, 'operations', id)

		const steps = stepsTo(operation, status)
		if (!steps.length) {
			if (!isOldNews(operation, status)) {
				bank.log.error(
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

const follow = (bank, operation, report) =>
	bank.background.run(
		'asking the network',
		report.then(answer =>
			answer.status === 'pending' ? operation : applyReport(bank, operation.id, answer),
		),
	)

/** Sends a new operation to its network. Resolves to the operation as it then stands, if the network answers. */
export const sendToNetwork = (bank, operation) =>
	follow(bank, operation, bank.network.submit(orderFor(operation)))

/** Asks about the pending operations that are due, and sends any that the network never received. */
export const sweepPending = async bank => {
	const now = bank.clock.now()
	const ask = async operation =>
		(await bank.network.status(operation.id)) ?? bank.network.submit(orderFor(operation))
	const due = await claimDue(bank.db, 'operations', now, nextAttempt(now))
	await Promise.all(due.map(operation => follow(bank, operation, ask(operation))))
}
