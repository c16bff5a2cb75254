import { Refusal } from '../http/refusal.js'
import { hashPin, peppered, pinCheckFor } from './secrets.js'
import { writeAsCustomer } from './writeAsCustomer.js'

/** Replaces her PIN, for signing in and on this token at once. She has no other token. */
export const changePin = async (bank, request) => {
	const { pin, newPin } = request.body
	if (newPin === pin) {
		throw new Refusal(422, 'pin_unchanged', 'Choose a PIN other than your current one', { field: 'newPin' })
	}
	const changes = {
		pinHash: await hashPin(bank.config, newPin),
		tokenPinCheck: pinCheckFor(bank.config, request.token, newPin),
		lastPinChange: peppered(bank.config, `pin-change:${request.token}:${pin}:${newPin}`),
	}
	const save = (books, { id }) =>
		books.db.updateTable('customers').set(changes).where('id', '=', id).execute()
	// A second copy carries the PIN that the first one replaced, and must not count as a wrong try.
	const currentPin = customer => (customer.lastPinChange === changes.lastPinChange ? newPin : pin)
	await writeAsCustomer(bank, request, save, currentPin)
}
