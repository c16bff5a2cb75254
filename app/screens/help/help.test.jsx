import { screen, userEvent, waitFor, within } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { formatLocalTime } from '../../i18n/dates'
import { restartApp, signIn, startApp, tap } from '../../testing/app'
import {
	bank,
	callback,
	channels,
	DUE,
	minutesAgo,
	NOTHING_YET,
	opened,
	openHelp,
	poll,
	PRESS_SEND,
	READ,
	setData,
	answerTap,
	WRITE,
} from '../../testing/help'
import { runOn } from '../../testing/phones'
import { FIXTURES, standIn } from '../../testing/standIn'

test.each([
	['Android 13', 'sms:55010?body=AYUDA%20KR-4821'],
	['iOS', 'sms:55010&body=AYUDA%20KR-4821'],
])(
	'online with SMS on %s, it is registered and then the text is drafted with its reference',
	async (phone, url) => {
		runOn(phone)
		await openHelp()
		let heldAtDraft
		Linking.openURL.mockImplementation(async () => (heldAtDraft = bank.held))
		await tap('Request callback')
		await screen.findByText(DUE)
		await waitFor(() => expect(opened()).toEqual([url]))

		expect(heldAtDraft.channel).toBe('sms')
		expect(screen.getByText(formatLocalTime(bank.held.dueBy))).toBeTruthy()
		expect(screen.getByLabelText('We will call, 55 5010 0001')).toBeTruthy()
		expect(screen.queryByText(/\bsent\b/i)).toBeNull()
	},
)

test.each([
	['says no', () => Linking.canOpenURL.mockResolvedValue(false)],
	['fails', () => Linking.canOpenURL.mockRejectedValue(new Error('Add sms to LSApplicationQueriesSchemes'))],
])('when canOpenURL %s, the request goes in the app with its topic', async (_, breakSms) => {
	breakSms()
	await openHelp()
	await userEvent.press(screen.getByRole('radio', { name: /My loan/ }))
	await tap('Request callback')
	await screen.findByLabelText('About, My loan')
	expect(channels()).toEqual(['app'])
	expect(opened()).toEqual([])
})

test('when openURL fails after canOpenURL said yes, the request stands', async () => {
	Linking.openURL.mockRejectedValue(new Error('No activity found'))
	await openHelp()
	await tap('Request callback')
	await waitFor(() => expect(opened()).toHaveLength(1))
	await screen.findByText(DUE)
	expect(screen.queryByText(PRESS_SEND)).toBeNull()
})

test('a request that is open is shown and no text is drafted, even if the phone did not know of it', async () => {
	await openHelp()
	bank.held = callback({ waited: 5 })
	await tap('Request callback')
	await screen.findByText('Your request is already open')
	expect(screen.getByText(formatLocalTime(bank.held.dueBy))).toBeTruthy()
	expect(opened()).toEqual([])
})

test('with no data, a request that it remembers may have ended, so a text is drafted with no reference', async () => {
	bank.held = callback()
	await openHelp()
	await setData(false)
	await tap('Request callback')
	await screen.findByText(/We cannot tell if your request below is still open/)
	await waitFor(() => expect(opened()).toEqual(['sms:55010&body=AYUDA']))
	expect(screen.queryByText('Your request is already open')).toBeNull()
})

test('with no data the text is drafted, and a due time shows only once the bank holds the request', async () => {
	await openHelp()
	await setData(false)
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	expect(opened()).toHaveLength(1)
	expect(screen.queryByText(DUE)).toBeNull()

	bank.held = callback({ channel: 'sms' })
	await setData(true)
	await screen.findByText(DUE)
	expect(screen.queryByText(PRESS_SEND)).toBeNull()
	expect(channels()).toEqual([])
})

test('with no reply in 3 s the text is drafted, and the late reply still reaches her screen', async () => {
	let reply
	standIn.on(WRITE, request => new Promise(resolve => (reply = () => resolve(answerTap(request)))))
	await openHelp()
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	expect(opened()).toHaveLength(1)

	reply()
	await screen.findByText(DUE)
	expect(screen.queryByText(PRESS_SEND)).toBeNull()
})

test('when data is back and the bank has nothing, one tap asks in the app', async () => {
	bank.held = callback({ waited: 10, status: 'contacted', endedAt: minutesAgo(5) })
	await openHelp()
	await setData(false)
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	await setData(true)
	await screen.findByText(NOTHING_YET)
	expect(channels()).toEqual([])

	await tap('Request in the app')
	await screen.findByText(DUE)
	expect(channels()).toEqual(['app'])
	expect(opened()).toHaveLength(1)
})

test.each([
	['no SMS app', () => Linking.canOpenURL.mockResolvedValue(false)],
	['an SMS app that does not open', () => Linking.openURL.mockRejectedValue(new Error('No activity found'))],
])('with no data and %s, she is told that no request was made, and none is queued', async (_, breakSms) => {
	breakSms()
	await openHelp()
	await setData(false)
	await tap('Request callback')
	await screen.findByText('No request was made')
	expect(screen.getByText('Call 800 555 0100, or text AYUDA to 55010 from any phone.')).toBeTruthy()

	await setData(true)
	await screen.findByText(NOTHING_YET)
	expect(channels()).toEqual([])
})

test('with no SMS and a lost reply, it claims neither that a request was made nor that none was', async () => {
	Linking.canOpenURL.mockResolvedValue(false)
	standIn.on(WRITE, request => {
		answerTap(request)
		bank.hasData = false
	})
	await openHelp()
	await tap('Request callback')
	await screen.findByText('We could not confirm your request')
	await setData(true)
	await poll()
	await screen.findByText(DUE)
})

test('a 500 on the in-app request shows an error, which stays until a request is open', async () => {
	Linking.canOpenURL.mockResolvedValue(false)
	let fails = true
	standIn.on(WRITE, request => (fails ? [500, { code: 'server_error', message: '' }] : answerTap(request)))
	await openHelp()
	await tap('Request callback')
	await screen.findByText(/we could not register your request/)
	await poll()
	expect(screen.getByText(/we could not register your request/)).toBeOnTheScreen()

	fails = false
	await tap('Request callback')
	await screen.findByText(DUE)
	expect(screen.queryByText(/we could not register your request/)).toBeNull()
})

test('when the bank refuses the tap, the text is drafted', async () => {
	standIn.on(WRITE, () => [429, { code: 'rate_limited', message: 'Too many requests' }])
	await openHelp()
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
})

test('on the lock screen it works with her token, and shows no number, topic or history, and cannot cancel', async () => {
	bank.held = callback({ waited: 90, status: 'contacted', endedAt: minutesAgo(80) })
	await signIn()
	await restartApp()
	await tap('Get help')
	await tap('Request callback')
	await screen.findByLabelText('We will call, •••• 0001')
	expect(standIn.received(WRITE)[0].headers.authorization).toBe('Bearer stand-in-token')

	bank.held = {
		...bank.held,
		topic: 'payment',
		operationId: FIXTURES['POST /operations'].id,
		lastTriedAt: minutesAgo(0),
	}
	await poll()
	await screen.findByText(/^We tried at/)
	expect(screen.queryByText(/5010 0001|payment|Past requests/i)).toBeNull()
	expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull()
	expect(screen.getByText('To cancel it, unlock the app first.')).toBeOnTheScreen()
})

test('signed out it offers the call and the text, and asks the bank for nothing', async () => {
	await startApp()
	await tap('Get help')
	await tap('Call')
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	expect(opened()).toEqual(['tel:8005550100', 'sms:55010&body=AYUDA'])
	expect([...standIn.received(READ), ...standIn.received(WRITE)]).toEqual([])
})

test('a phone that cannot dial gives the number', async () => {
	Linking.openURL.mockRejectedValue(new Error('No activity found'))
	await startApp()
	await tap('Get help')
	await tap('Call')
	await screen.findByText('This phone could not call. Dial 800 555 0100 from another.')
})

test('once late, Call comes first, and with no data a tap drafts the text that flags it', async () => {
	bank.held = callback({ waited: 31 })
	await openHelp()
	expect(screen.getByText('We are late')).toBeTruthy()
	const [first] = screen.getAllByRole('button', { name: /^(Call|Request callback)$/ })
	expect(within(first).getByText('Call')).toBeTruthy()

	await setData(false)
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
})

test('Home reminds her of an open request, and stops once it ends', async () => {
	bank.held = callback()
	await signIn()
	await screen.findByRole('button', { name: new RegExp(`Callback by ${formatLocalTime(bank.held.dueBy)}`) })

	bank.held = { ...bank.held, status: 'contacted', endedAt: minutesAgo(0) }
	await poll()
	await waitFor(() => expect(screen.queryAllByText(/Callback by/).length).toBe(0))
})

test('with no request open, Home asks for none', async () => {
	await signIn()
	expect(standIn.received(READ)).toEqual([])
})

test('signed out, Help leads on to the branch finder', async () => {
	await startApp()
	await tap('Get help')
	await tap(/Find a branch/)
	expect(await screen.findByText('1. Centro')).toBeOnTheScreen()
})
