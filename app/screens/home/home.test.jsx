import { screen } from '@testing-library/react-native'
import { TextInput } from 'react-native'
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
