import { claimDue } from '../../platform/db/claimDue.js'
import { orderFor } from './orders.js'
import { applyReport } from './settlement.js'

// `context.network` is the outside world:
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

const follow = (context, operation, report) =>
	context.background.run(
		'asking the network',
		report.then(answer =>
			answer.status === 'pending' ? operation : applyReport(context, operation.id, answer),
		),
	)

/** Sends a new operation to its network. Resolves to the operation as it then stands, if the network answers. */
export const sendToNetwork = (context, operation) =>
	follow(context, operation, context.network.submit(orderFor(operation)))

/** Asks about the pending operations that are due, and sends any that the network never received. */
export const sweepPending = async context => {
	const now = context.clock.now()
	const ask = async operation =>
		(await context.network.status(operation.id)) ?? context.network.submit(orderFor(operation))
	const due = await claimDue(context.db, 'operations', now, nextAttempt(now))
	await Promise.all(due.map(operation => follow(context, operation, ask(operation))))
}
