import assert from 'node:assert/strict'
import { test } from 'node:test'
import { httpClient, PIN, randomPhone, verdict, WRONG_PIN } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'

const sandbox = await startTestSandbox()
const verify = (challenge, pin = PIN) => sandbox.post('/auth/verify', { ...challenge, pin })
const times = (count, call) => Promise.all(Array.from({ length: count }, call))
const otherThan = code => (code === '000000' ? '000001' : '000000')

test('a customer number and a phone as people write it both sign in', async () => {
	const customer = await sandbox.enrol()
	for (const identifier of [customer.customerNumber, `+52 1 ${customer.phone}`]) {
		let challengeId
		const code = await sandbox.codeAfter(customer.phone, async () => {
			challengeId = (await sandbox.post('/auth/code', { identifier })).body.challengeId
		})
		const { body } = await verify({ challengeId, code })
		assert.equal(body.user.id, customer.id)
		assert.equal(body.user.pinHash, undefined)
	}
})

test('known and unknown numbers get the same answers, to requests and to guesses', async () => {
	for (const identifier of [(await sandbox.enrol()).phone, randomPhone()]) {
		const answers = await times(7, () => sandbox.post('/auth/code', { identifier }))
		assert.deepEqual(answers.map(verdict), Array(7).fill('200'))
		const guesses = await Promise.all(
			answers.map(({ body }) =>
				times(3, () => sandbox.post('/auth/code/check', { ...body, code: '000000' })),
			),
		)
		assert.deepEqual(guesses.flat().map(verdict).sort(), ['200', ...Array(20).fill('401 wrong_code')])
	}
})

test('a code is single use, and a wrong PIN does not spend it', async () => {
	const challenge = await sandbox.challenge((await sandbox.enrol()).phone)
	const wrong = await verify(challenge, WRONG_PIN)
	assert.equal(verdict(wrong), '403 wrong_pin')
	assert.equal(wrong.body.attemptsLeft, 4)
	assert.deepEqual((await times(3, () => verify(challenge))).map(verdict).sort(), [
		'200',
		'401 wrong_code',
		'401 wrong_code',
	])
})

test('a code allows five tries, and wrong codes never count against the PIN', async () => {
	const customer = await sandbox.enrol()
	const challenge = await sandbox.challenge(customer.phone)
	await times(5, () => verify({ ...challenge, code: otherThan(challenge.code) }, WRONG_PIN))
	assert.equal(verdict(await verify(challenge)), '401 wrong_code')
	assert.equal(verdict(await verify(await sandbox.challenge(customer.phone))), '200')
})

test('a code lasts five minutes', async () => {
	const challenge = await sandbox.challenge((await sandbox.enrol()).phone)
	await sandbox.advanceClock(301)
	assert.equal(verdict(await verify(challenge)), '401 wrong_code')
})

test('five wrong PINs lock for 30 minutes, even when sent together, and tries do not extend it', async () => {
	const customer = await sandbox.enrol()
	const challenge = await sandbox.challenge(customer.phone)
	const answers = await times(20, () => verify(challenge, WRONG_PIN))
	assert.equal(answers.filter(({ status }) => status === 403).length, 4)
	const { lockedUntil } = answers.find(({ status }) => status === 423).body
	assert.equal(Math.round((new Date(lockedUntil) - (await sandbox.advanceClock(0))) / 60_000), 30)

	await sandbox.advanceClock(29 * 60)
	assert.equal((await verify(await sandbox.challenge(customer.phone))).body.lockedUntil, lockedUntil)
	await sandbox.advanceClock(61)
	assert.equal(verdict(await verify(await sandbox.challenge(customer.phone))), '200')
})

test('one counter covers sign-in and payments, and the lock stops writes but not look-ups or voids', async () => {
	const customer = await sandbox.customer()
	const challenge = await sandbox.challenge(customer.phone)
	await times(4, () => verify(challenge, WRONG_PIN))
	assert.equal(verdict(await customer.pay({ pin: WRONG_PIN })), '423 locked')
	assert.equal(verdict(await customer.pay()), '423 locked')
	assert.equal(
		verdict(await customer.post('/pockets', { accountId: customer.savings.id, name: 'Viaje' })),
		'423 locked',
	)
	assert.equal(verdict(await customer.get(`/operations/by-key/${crypto.randomUUID()}`)), '404 not_found')
	assert.equal(verdict(await customer.post(`/operations/by-key/${crypto.randomUUID()}/void`)), '200')
})

test('a right PIN resets the counter', async () => {
	const customer = await sandbox.customer()
	await times(4, () => customer.pay({ pin: WRONG_PIN }))
	await customer.pay()
	assert.equal((await customer.pay({ pin: WRONG_PIN })).body.attemptsLeft, 4)
})

test('after 100 wrong PINs in a row, waiting no longer helps', async () => {
	const customer = await sandbox.customer()
	for (let round = 0; round < 20; round++) {
		await times(5, () => customer.pay({ pin: WRONG_PIN }))
		await sandbox.advanceClock(31 * 60)
	}
	assert.equal(verdict(await customer.pay()), '423 pin_reset_required')
})

test('a token ends with a new sign-in, with sign-out and after 30 days', async () => {
	const first = await sandbox.customer()
	const second = await sandbox.signIn(first)
	assert.equal(verdict(await first.get('/accounts')), '401 unauthorized')
	await second.post('/auth/sign-out')
	assert.equal(verdict(await second.pay()), '401 unauthorized')
	assert.equal(verdict(await second.pay({ amountCents: 'all' })), '401 unauthorized')

	const third = await sandbox.signIn(first)
	await sandbox.advanceClock(30 * 24 * 3600)
	assert.equal(verdict(await third.get('/accounts')), '401 unauthorized')
	assert.equal(verdict(await third.pay()), '401 unauthorized')
	assert.equal(verdict(await httpClient(sandbox.url).get('/accounts')), '401 unauthorized')
})

test('no PIN, code or token is stored or logged as it is', async () => {
	const customer = await sandbox.customer()
	await customer.pay()
	await sandbox.context.background.idle()
	const stored = await Promise.all(
		['customers', 'oneTimeCodes', 'outgoingTexts', 'operations'].map(table =>
			sandbox.context.db.selectFrom(table).selectAll().execute(),
		),
	)
	const [code] = /\d{6}/.exec((await sandbox.texts(customer.phone))[0].text)
	const everything = JSON.stringify(stored) + sandbox.logLines.join()
	for (const secret of [PIN, code, customer.token])
		assert.doesNotMatch(everything, new RegExp(`(?<!\\w)${secret}(?!\\w)`))
})
