import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { secureStore } from '../../device/secureStore'
import { fill, killApp, PIN, restartApp, signIn, startApp, tap, typePin } from '../../testing/app'
import { sensor } from '../../testing/mocks/biometrics'
import { standIn } from '../../testing/standIn'

const OFFER = 'Unlock with your fingerprint or face?'
const CANCELLED = { success: false, error: 'User cancellation' }

const reported = () => standIn.received('PATCH /profile').map(({ body }) => body.biometricEnabled)
const atHome = () => screen.findByText('Available balance')

const signInWithSensor = async () => {
	sensor.isSensorAvailable.mockResolvedValue({ available: true, biometryType: 'Biometrics' })
	await startApp()
	await fill('Phone or customer number', '55 5010 0001')
	await tap('Continue')
	await fill('Code', '135790')
	await typePin(PIN)
	await screen.findByText(OFFER)
}

const turnOn = async () => {
	await signInWithSensor()
	await tap('Turn on')
	await waitFor(() => expect(reported()).toEqual([true]))
	sensor.simplePrompt.mockClear()
}

test('a phone with no sensor offers nothing', async () => {
	await signIn()
	await userEvent.press(screen.getByRole('tab', { name: /Profile/ }))
	await screen.findByText('Change PIN')
	expect(screen.queryByText(/fingerprint/)).toBeNull()
})

test('they are offered after sign-in, and if she declines the lock never prompts', async () => {
	await signInWithSensor()
	await tap('Not now')
	await restartApp()
	await typePin(PIN)
	await atHome()
	expect(sensor.simplePrompt).not.toHaveBeenCalled()
	expect(screen.queryByText(OFFER)).toBeNull()
})

test('once on, they unlock a cold start, and a payment still takes the PIN', async () => {
	await turnOn()
	await killApp()
	await startApp()
	await atHome()
	expect(standIn.received('POST /auth/unlock')).toEqual([])

	await tap('Transfer')
	await tap(/Beto/)
	await fill('Amount', '250')
	await tap('Continue')
	await screen.findByText('No commission')
	await tap('Confirm')
	await screen.findByLabelText('PIN')
	expect(sensor.simplePrompt).toHaveBeenCalledTimes(1)
	expect(standIn.received('POST /operations')).toEqual([])
})

test('a cancelled prompt or a failing sensor leaves it locked, and she can try again', async () => {
	await turnOn()
	sensor.simplePrompt.mockResolvedValueOnce(CANCELLED).mockRejectedValueOnce(new Error('Too many attempts'))
	await restartApp()
	await tap('Use fingerprint or face')
	await screen.findByText(/We could not read your fingerprint/)
	expect(screen.queryByText('Available balance')).toBeNull()

	await tap('Use fingerprint or face')
	await atHome()
})

test('a lock-out refuses them until it ends', async () => {
	await turnOn()
	const lockOut = async minutes => {
		const lockedUntil = new Date(Date.now() + minutes * 60_000).toISOString()
		const lockout = { code: 'locked', details: { lockedUntil } }
		await secureStore.write('sign-in', { ...(await secureStore.read('sign-in')), lockout })
	}

	await lockOut(30)
	await restartApp()
	expect(screen.queryByText('Use fingerprint or face')).toBeNull()
	expect(sensor.simplePrompt).not.toHaveBeenCalled()

	await lockOut(-1)
	await killApp()
	await startApp()
	await atHome()
})

test('Profile switches them off, even with no connection', async () => {
	await turnOn()
	standIn.on('PATCH /profile', () => undefined)
	await userEvent.press(screen.getByRole('tab', { name: /Profile/ }))
	await userEvent.press(await screen.findByRole('switch', { checked: true }))
	await screen.findByRole('switch', { checked: false })

	await restartApp()
	expect(sensor.simplePrompt).not.toHaveBeenCalled()
})
