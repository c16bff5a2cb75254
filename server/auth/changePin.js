import { Refusal } from '../http/refusal.js'
import { hashPin, peppered, pinCheckFor } from './secrets.js'
import { writeAsCustomer } from './writeAsCustomer.js'

/** Replaces her PIN, for signing in and on this token at once. She has no other token. */
export const changePin = async (bank, { token, customer, body: { pin, newPin } }) => {
	if (newPin === pin) {
		throw new Refusal(422, 'pin_unchanged', 'Choose a PIN other than your current one', { field: 'newPin' })
	}
	const lastPinChange = peppered(bank.config, `pin-change:${token}:${pin}:${newPin}`)
	// A second copy carries the PIN that the first one replaced, and must not count as a wrong try.
	const currentPin = customer.lastPinChange === lastPinChange ? newPin : pin
	const pinHash = await hashPin(bank.config, newPin)

	await writeAsCustomer(bank, { token, body: { pin: currentPin } }, books =>
		books.db
			.updateTable('customers')
			.set({ pinHash, tokenPinCheck: pinCheckFor(bank.config, token, newPin), lastPinChange })
			.where('id', '=', customer.id)
			.execute(),
	)
}
