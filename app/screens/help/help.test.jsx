import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { MINUTE_MS } from '../../../rules/calendar'
import { refresh } from '../../api/cache'
import { client } from '../../api/client'
import { formatTime } from '../../i18n/dates'
import { connectivity } from '../../session/connectivity'
import { restartApp, signIn, startApp, tap } from '../../testing/app'
import { runOn } from '../../testing/phones'
import { FIXTURES, standIn } from '../../testing/standIn'

const [READ, WRITE] = ['GET /support-requests', 'POST /support-requests']
const PRESS_SEND = 'Press Send. The 30 minutes start when it reaches us'
const NOTHING_YET = 'We have no request from your number yet'
const DUE = 'We will call you by'

const minutesAgo = minutes => new Date(Date.now() - minutes * MINUTE_MS).toISOString()
const callback = ({ waited = 0, ...fields } = {}) => ({
	...FIXTURES[WRITE],
	createdAt: minutesAgo(waited),
	dueBy: minutesAgo(waited - 30),
	...fields,
})

// The request that the stand-in holds, and whether the phone can reach it.
let held, hasData

const answerTap = ({ body }) => (held?.status === 'open' ? [200, held] : [201, (held = callback(body))])

beforeEach(() => {
	;[held, hasData] = [undefined, true]
	Linking.canOpenURL.mockReset().mockResolvedValue(true)
	Linking.openURL.mockReset().mockResolvedValue(true)
	standIn.on('GET /health', (request, usual) => hasData && usual())
	standIn.on(READ, () => hasData && [200, { items: held ? [held] : [], nextCursor: null }])
	standIn.on(WRITE, request => hasData && answerTap(request))
})

const openHelp = async () => {
	await signIn()
	await userEvent.press(screen.getByRole('tab', { name: /Help/ }))
	await screen.findByText(held?.status === 'open' ? held.reference : /within 30 minutes/)
}
const setData = async on => {
	hasData = on
	await client.get('/health').catch(() => {})
	await waitFor(() => expect(connectivity.getState().online).toBe(on))
}
const poll = () => act(() => refresh('latestCallback'))
const channels = () => standIn.received(WRITE).map(({ body }) => body.channel)
const opened = () => Linking.openURL.mock.calls.flat()

test.each([
	['Android 13', 'sms:55010?body=AYUDA'],
	['iOS', 'sms:55010&body=AYUDA'],
])('online with SMS on %s, it is registered and then the text is drafted', async (phone, url) => {
	runOn(phone)
	await openHelp()
	let heldAtDraft
	Linking.openURL.mockImplementation(async () => (heldAtDraft = held))
	await tap('Request callback')
	await screen.findByText(DUE)
	await waitFor(() => expect(opened()).toEqual([url]))

	expect(heldAtDraft.channel).toBe('sms')
	expect(screen.getByText(formatTime(held.dueBy))).toBeTruthy()
	expect(screen.getByLabelText('We will call, 55 5010 0001')).toBeTruthy()
	expect(screen.queryByText(/\bsent\b/i)).toBeNull()
})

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
	held = callback({ waited: 5 })
	await tap('Request callback')
	await screen.findByText('Your request is already open')
	expect(screen.getByText(formatTime(held.dueBy))).toBeTruthy()
	expect(opened()).toEqual([])
})

test('with no data, a request that is open is shown and no text is drafted', async () => {
	held = callback()
	await openHelp()
	await setData(false)
	await tap('Request callback')
	await screen.findByText('Your request is already open')
	expect(opened()).toEqual([])
})

test('with no data the text is drafted, and a due time shows only once the bank holds the request', async () => {
	await openHelp()
	await setData(false)
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
	expect(opened()).toHaveLength(1)
	expect(screen.queryByText(DUE)).toBeNull()

	held = callback({ channel: 'sms' })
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
	held = callback({ waited: 10, status: 'contacted', endedAt: minutesAgo(5) })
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
		hasData = false
	})
	await openHelp()
	await tap('Request callback')
	await screen.findByText('We could not confirm your request')
	await setData(true)
	await poll()
	await screen.findByText(DUE)
})

test('when the bank refuses the tap, the text is drafted', async () => {
	standIn.on(WRITE, () => [429, { code: 'rate_limited', message: 'Too many requests' }])
	await openHelp()
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
})

test('on the lock screen it works with her token, and shows no number, topic or history', async () => {
	held = callback({ waited: 90, status: 'contacted', endedAt: minutesAgo(80) })
	await signIn()
	await restartApp()
	await tap('Get help')
	await tap('Request callback')
	await screen.findByLabelText('We will call, •••• 0001')
	expect(standIn.received(WRITE)[0].headers.authorization).toBe('Bearer stand-in-token')

	held = {
		...held,
		topic: 'payment',
		operationId: FIXTURES['POST /operations'].id,
		lastTriedAt: minutesAgo(0),
	}
	await poll()
	await screen.findByText(/^We tried at/)
	expect(screen.queryByText(/5010 0001|payment|Past requests/i)).toBeNull()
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
	held = callback({ waited: 31 })
	await openHelp()
	expect(screen.getByText('We are late')).toBeTruthy()
	const [first] = screen.getAllByRole('button', { name: /^(Call|Request callback)$/ })
	expect(within(first).getByText('Call')).toBeTruthy()

	await setData(false)
	await tap('Request callback')
	await screen.findByText(PRESS_SEND)
})

test('Home reads one request to remind her of it, and stops reminding once it ends', async () => {
	held = callback()
	await signIn()
	await screen.findByRole('button', { name: new RegExp(`Callback by ${formatTime(held.dueBy)}`) })
	expect(standIn.received(READ)).toHaveLength(1)

	held = { ...held, status: 'contacted', endedAt: minutesAgo(0) }
	await poll()
	await waitFor(() => expect(screen.queryAllByText(/Callback by/).length).toBe(0))
})
