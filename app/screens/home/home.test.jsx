import { screen, userEvent } from '@testing-library/react-native'
import { TextInput } from 'react-native'
import { queryClient } from '../../api/cache'
import { PIN, restartApp, signIn, tap, typePin } from '../../testing/app'
import { FIXTURES, HOME, standIn } from '../../testing/standIn'

test('a blocked account offers Help, and not another account', async () => {
	await signIn()
	standIn.on('GET /home', () => [200, { ...HOME, accounts: [{ ...HOME.accounts[0], status: 'blocked' }] }])
	await tap('Refresh')
	await screen.findByText('Your savings account is blocked')
	expect(screen.queryByText('Open savings account')).toBeNull()
	await tap('Get help')
	await screen.findByText('Request callback')
})

test('a phone has no text input for the PIN, and unlocking brings Home in the same call', async () => {
	const returned = { ...FIXTURES['POST /operations'], status: 'returned' }
	standIn.on('POST /auth/unlock', () => [200, { ...FIXTURES['POST /auth/unlock'], attention: [returned] }])
	await signIn()
	await restartApp()
	expect(screen.UNSAFE_queryAllByType(TextInput)).toEqual([])
	standIn.requests = []
	await typePin(PIN)
	await screen.findByText('Returned: $250.00')
	expect(standIn.received('GET /home')).toEqual([])
})

test('coming back to Home after a while shows money that moved meanwhile', async () => {
	await signIn()
	await userEvent.press(screen.getByRole('tab', { name: /Payments/ }))
	const accounts = HOME.accounts.map(account => ({ ...account, availableCents: 750_00 }))
	standIn.on('GET /home', () => [200, { ...HOME, accounts }])
	queryClient
		.getQueryCache()
		.find({ queryKey: ['home'] })
		.setState({ dataUpdatedAt: Date.now() - 60_000 })
	await userEvent.press(screen.getByRole('tab', { name: /Home/ }))
	expect(await screen.findByLabelText('Available balance, $750.00')).toBeOnTheScreen()
})
