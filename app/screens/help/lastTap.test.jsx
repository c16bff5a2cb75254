import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { storage } from '../../device/storage'
import { signOut } from '../../session/session'
import { fill, killApp, PIN, restartApp, signIn, startApp, tap, typePin } from '../../testing/app'
import { bank, callback, DUE, NOTHING_YET, openHelp, PRESS_SEND, setData, WRITE } from '../../testing/help'
import { FIXTURES, standIn } from '../../testing/standIn'

const ATTACH = 'POST /support-requests/{id}/payments'
const REFUSED = {
	idempotencyKey: expect.any(String),
	type: 'transfer_interbank',
	amountCents: 250_00,
	recipient: expect.objectContaining({ name: 'Beto' }),
	refusalCode: 'daily_limit',
}

const openHelpFromRefusal = async () => {
	standIn.on('POST /operations/preview', () => [422, { code: 'daily_limit', message: '', leftCents: 0 }])
	await signIn()
	await tap('Transfer')
	await tap(/Beto/)
	await fill('Amount', '250')
	await tap('Continue')
	await tap('Get help with this payment')
}

/** Taps with no data. The system ends the app the moment that the SMS app opens, with the disk as it then is. */
const tapAndBeEnded = async () => {
	await setData(false)
	let frozen
	Linking.openURL.mockImplementation(async () => {
		frozen = jest.spyOn(storage, 'write').mockResolvedValue()
	})
	await tap('Request callback')
	await waitFor(() => expect(frozen).toBeDefined())
	await killApp()
	frozen.mockRestore()
}

test('asked from a refusal, the request carries the payment and what went wrong', async () => {
	await openHelpFromRefusal()
	await tap('Request callback')
	await screen.findByLabelText('About, The payment you chose')
	expect(standIn.received(WRITE)[0].body.payment).toEqual(REFUSED)
	expect(standIn.received(ATTACH)).toEqual([])
})

test('back from the SMS app after the system ended ours, her request is found and given its payment', async () => {
	standIn.on(ATTACH, () => [200, bank.held])
	await openHelpFromRefusal()
	await tapAndBeEnded()

	Object.assign(bank, { held: callback({ channel: 'sms' }), hasData: true })
	await restartApp()
	await tap('Get help')
	await screen.findByText(DUE)
	await waitFor(() => expect(standIn.received(ATTACH).map(({ body }) => body)).toEqual([REFUSED]))
	expect(standIn.received(WRITE)).toEqual([])
})

test('back from the SMS app after the system ended ours, Home says that nothing came', async () => {
	await openHelp()
	await tapAndBeEnded()

	bank.hasData = true
	await restartApp()
	await typePin(PIN)
	expect(await screen.findByRole('button', { name: new RegExp(NOTHING_YET) })).toBeOnTheScreen()
})

test("a signed-out tap does not show on the next customer's Home", async () => {
	await startApp()
	await tap('Get help')
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	await tap('Back')
	await fill('Phone or customer number', '55 5010 0001')
	await tap('Continue')
	await fill('Code', '135790')
	await typePin(PIN)
	await screen.findByText('Available balance')
	expect(screen.queryByText(/not confirmed yet|no request from your number/)).toBeNull()
})

test('signing out leaves nothing of her tap on the phone', async () => {
	await openHelpFromRefusal()
	await setData(false)
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	expect(await storage.read('lastCallbackTap')).toMatchObject({
		customerId: FIXTURES['POST /auth/verify'].user.id,
	})
	await act(signOut)
	expect(await storage.read('lastCallbackTap')).toBeNull()
})
