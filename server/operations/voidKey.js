import { withBooks } from '../ledger/books.js'
import { loadKeysAndPayees } from './load.js'

const refusal = {
	status: 409,
	body: { code: 'key_voided', message: 'This payment was cancelled, and nothing was charged' },
}

/** Makes sure that a key can never charge her. Returns its operation instead if it already has. */
export const voidKey = (bank, customer, idempotencyKey) =>
	withBooks(bank, async books => {
		await books.lockCustomers([customer.id])
		const [{ ending }] = await loadKeysAndPayees(books.db, [{ customer, payment: { idempotencyKey } }])
		if (!ending) books.closeKey(customer, idempotencyKey, { refusal })
		return ending?.operation
	})
