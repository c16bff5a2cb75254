import assert from 'node:assert/strict'
import { bodyOf, eventually } from '../support/client.js'
import { hurrySweep } from '../support/live.js'

const CUSTOMERS = 12
const OPENING_CENTS = 10_000_00
const PATIENCE_SECONDS = 60

const sum = operations => operations.reduce((cents, { amountCents }) => cents + amountCents, 0)

/**
 * Customers in a ring, each paying her neighbour and another bank by turns, as fast as she can. After a
 * failure she sends the same key again, as the app's Retry does, to the next of `servers`.
 */
export const startTraffic = async (deployment, servers) => {
	const { db, paymentSwitch } = deployment
	const customers = await Promise.all(
		Array.from({ length: CUSTOMERS }, () => deployment.customer({ savingsCents: OPENING_CENTS })),
	)
	const receipts = []
	let failures = 0
	let turn = 0
	let stopping = false

	const payUntilAnswered = (customer, payment) =>
		eventually(async () => {
			const { url } = servers[turn++ % servers.length]
			const answer = await customer
				.via(url)
				.pay(payment)
				.catch(() => undefined)
			if (answer?.status < 500) return bodyOf(answer)
			failures++
		}, PATIENCE_SECONDS)

	const targets = await Promise.all(
		customers.map(async (customer, at) => {
			const { addPayee } = customer.via(servers[0].url)
			const neighbour = customers[(at + 1) % CUSTOMERS].savings.accountNumber
			return [
				{ type: 'transfer_internal', payeeId: (await addPayee({ destination: neighbour })).id },
				{ type: 'transfer_interbank', payeeId: (await addPayee()).id },
			]
		}),
	)
	const running = Promise.all(
		customers.map(async (customer, at) => {
			for (let count = 0; !stopping; count++) {
				const payment = {
					...targets[at][count % 2],
					amountCents: 1 + at,
					idempotencyKey: crypto.randomUUID(),
				}
				receipts.push(await payUntilAnswered(customer, payment))
			}
		}),
	)

	const stored = () => db.selectFrom('operations').selectAll().execute()
	const ids = operations => operations.map(({ id }) => id).sort()

	return {
		customers,
		receipts,
		failures: () => failures,

		/** Resolves once `count` more payments have been answered. */
		afterMore: count => {
			const goal = receipts.length + count
			return Promise.race([running, eventually(() => receipts.length >= goal, PATIENCE_SECONDS)])
		},

		/** Stops paying. Every receipt must then be one completed payment, and no other may exist. */
		finish: async () => {
			stopping = true
			await running
			await eventually(async () => {
				await hurrySweep(db)
				return (await stored()).every(({ status }) => status === 'completed')
			}, PATIENCE_SECONDS)

			assert.deepEqual(ids(await stored()), ids(receipts))
			const ofType = type => receipts.filter(receipt => receipt.type === type)
			assert.deepEqual([...paymentSwitch.orders.keys()].sort(), ids(ofType('transfer_interbank')))
			for (const [at, customer] of customers.entries()) {
				const paid = receipts.filter(({ userId }) => userId === customer.id)
				const received = ofType('transfer_internal').filter(
					({ userId }) => userId === customers.at(at - 1).id,
				)
				const { balanceCents } = await customer.via(servers[0].url).account()
				assert.equal(balanceCents, OPENING_CENTS - sum(paid) + sum(received))
			}
		},
	}
}
