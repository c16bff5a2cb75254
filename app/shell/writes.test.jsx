import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { fill, signIn, tap } from '../testing/app'
import { FIXTURES, standIn } from '../testing/standIn'

const { user } = FIXTURES['POST /auth/verify']
const EMAIL = 'maria@example.com'

const saveEmail = async () => {
	await signIn()
	await userEvent.press(await screen.findByText('Profile'))
	await tap(/^E-?mail/)
	await fill('E-mail', EMAIL)
	await tap('Save')
}

test('after a lost answer she is told that nobody knows, the record is read again, and only her change is sent', async () => {
	standIn.on('PATCH /profile', () => undefined)
	standIn.on('GET /profile', () => [200, { ...user, ...standIn.received('PATCH /profile').at(-1)?.body }])
	await saveEmail()
	await screen.findByText(/^We do not know if that went through/)
	await screen.findByText(EMAIL, { includeHiddenElements: true })

	await fill('E-mail', '')
	await tap('Save')
	await waitFor(() =>
		expect(standIn.received('PATCH /profile').map(({ body }) => body)).toEqual([
			{ email: EMAIL },
			{ email: null },
		]),
	)
})

test('nothing offers to discard a write on its way, and its late answer leaves her where she is', async () => {
	let answer
	standIn.on('PATCH /profile', () => new Promise(resolve => (answer = resolve)))
	await saveEmail()
	await waitFor(() => expect(answer).toBeDefined())
	await tap('Back')
	await tap(/Change PIN/)
	answer([200, { ...user, email: EMAIL }])
	await screen.findByText(EMAIL, { includeHiddenElements: true })
	expect(screen.getByLabelText('Current PIN')).toBeOnTheScreen()
	expect(screen.queryByText('Discard what you typed?')).toBeNull()
})

test("another form's write does not let her typing go without a question", async () => {
	standIn.on('PATCH /profile', () => new Promise(() => {}))
	await saveEmail()
	await waitFor(() => expect(standIn.received('PATCH /profile')).toHaveLength(1))
	await tap('Back')
	await tap(/Mobile number/)
	await fill('New mobile number', '55')
	await tap('Back')
	expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen()
})
