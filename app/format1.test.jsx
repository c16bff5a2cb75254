import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { version } from '../package.json'
import keychain from '../tests/releases/format1/keychain.json'
import { secureStore } from './device/secureStore'
import { storage } from './device/storage'
import { PIN, startApp, tap, typePin } from './testing/app'
import { standIn } from './testing/standIn'

const { user, token } = keychain['sign-in']
const { intent } = keychain[`payment:${user.id}`]

beforeEach(async () => {
	for (const [name, value] of Object.entries(keychain)) await secureStore.write(name, value)
	await storage.write(`cache:${user.id}`, { version: 1, queries: [] })
})

test("format 1's sign-in unlocks, and its unconfirmed payment is retried as it was saved", async () => {
	await startApp()
	await typePin(PIN)
	await tap(/not confirmed/)
	await tap('Retry')
	await typePin(PIN)
	await screen.findByText('Completed')

	const [{ body, headers }] = standIn.received('POST /operations')
	expect(body).toMatchObject({ ...intent.payment, idempotencyKey: intent.key })
	expect(headers.authorization).toBe(`Bearer ${token}`)
	await waitFor(async () => expect(await secureStore.read(`payment:${user.id}`)).toBeNull())
})

test("format 1's PIN hash unlocks with no answer from the bank, and Profile shows today's version", async () => {
	standIn.on('POST /auth/unlock', () => undefined)
	await startApp()
	await typePin(PIN)
	await userEvent.press(await screen.findByText('Profile'))
	expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen()
})
