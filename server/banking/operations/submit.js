import { setTimeout as sleep } from 'node:timers/promises'
import { parseReference } from '../../../rules/bills.js'
import { createBatcher } from '../../platform/batcher.js'
import { unlessRefused } from '../../platform/refusal.js'
import { authenticate } from '../access/session.js'
import { billDestination, quoteBill } from '../catalog/bills.js'
import { findInCatalog } from '../catalog/store.js'
import { decideBatch } from './decide.js'
import { loadKeysAndPayees } from './load.js'
import { sendToNetwork } from './pending.js'
import { NETWORK_WAIT_MS } from './settlement.js'

/** Asks the biller ahead of the transaction. What is wrong with the request is for the decision to say. */
export const quoteFor = async (context, token, payment) => {
	if (payment.type !== 'bill') return undefined
	const [{ payee, ending }] = await loadKeysAndPayees(context.db, [
		{ customer: await authenticate(context, token), payment },
	])
	const biller = await findInCatalog(context.db, 'billers', payee?.billerId ?? payment.billerId)
	if (ending || !biller) return undefined
	const { value: reference } = parseReference(biller, payee?.destination ?? payment.reference ?? '')
	if (!reference) return undefined
	const asked = { destination: billDestination(biller, reference), askedAt: context.clock.now() }
	return { ...asked, answer: await quoteBill(context, biller, reference) }
}

/** Makes `submit(token, payment) → {operation, created}`, the way in for every operation. */
export const createSubmit = context => {
	const decide = createBatcher(submissions => decideBatch(context, submissions))

	return async (token, payment) => {
		const quote = await quoteFor(context, token, payment)
		const { operation, created } = unlessRefused(await decide({ token, payment, quote }))
		if (!created || operation.status !== 'pending') return { operation, created }

		const answered = await Promise.race([
			sendToNetwork(context, operation),
			sleep(NETWORK_WAIT_MS, null, { ref: false }),
		])
		return { operation: answered ?? operation, created }
	}
}
