import { CallError } from '../api/createClient'
import { createPayer } from './payer'

const intentWith = key => ({ key, payment: { type: 'donation', amountCents: 100_00 } })
const [FIRST, SECOND] = ['first', 'second'].map(intentWith)
const PIN = { pin: '482915' }

const operationOf = ({ key }) => ({ id: `operation of ${key}`, idempotencyKey: key })
const answer = (status, code, details) => new CallError(status, { code, message: code, ...details })
const TIMEOUT = answer(undefined, 'unreachable')
const WRONG_PIN = answer(403, 'wrong_pin')
const noFunds = ({ key }) => answer(422, 'insufficient_funds', { idempotencyKey: key })

/** Has the next call of a mock wait. Gives a promise that it was made, with `reply` to answer it. */
const stall = mock =>
	new Promise(called => mock.mockImplementationOnce(() => new Promise(reply => called({ reply }))))

let saved, calls, vault, onOperation, payer
const start = () => createPayer({ calls, vault, onOperation })
const sentKeys = () => calls.submit.mock.calls.map(([request]) => request.idempotencyKey)

const leaveUnconfirmed = async () => {
	calls.submit.mockRejectedValueOnce(TIMEOUT)
	expect(await payer.pay(FIRST, PIN)).toEqual({ unconfirmed: true })
}

const expectUnconfirmed = () => {
	expect(payer.store.getState()).toEqual({ open: FIRST, unconfirmed: true })
	expect(saved).toEqual({ intent: FIRST, answered: false })
}

beforeEach(() => {
	saved = null
	calls = {
		submit: jest.fn(async ({ idempotencyKey }) => operationOf({ key: idempotencyKey })),
		lookUp: jest.fn().mockRejectedValue(answer(404, 'not_found')),
		voidKey: jest.fn().mockResolvedValue({ voided: true }),
	}
	vault = {
		read: jest.fn(async () => saved),
		write: jest.fn(async record => void (saved = record)),
		remove: jest.fn(async () => void (saved = null)),
	}
	onOperation = jest.fn()
	payer = start()
})

describe('a timeout is not a failure', () => {
	test('the key and the payment are saved before they leave, and the PIN is not', async () => {
		const sending = stall(calls.submit)
		const outcome = payer.pay(FIRST, PIN)
		const { reply } = await sending
		expect(saved).toEqual({ intent: FIRST, answered: false })
		reply(operationOf(FIRST))
		expect(await outcome).toEqual({ operation: operationOf(FIRST) })
		expect(saved).toBeNull()
	})

	test.each(['read', 'write'])('nothing is sent if the vault cannot %s', async call => {
		vault[call].mockRejectedValueOnce(new Error('Keystore unavailable'))
		await expect(payer.pay(FIRST, PIN)).rejects.toThrow('Keystore unavailable')
		expect(sentKeys()).toEqual([])
	})

	test.each([
		['a timeout', () => Promise.reject(TIMEOUT)],
		['a 5xx', () => Promise.reject(answer(503, 'busy'))],
		['JSON that is not an operation', async () => ({})],
	])('after %s the key is looked up at once, and a 404 settles nothing', async (name, reply) => {
		calls.submit.mockImplementationOnce(reply)
		expect(await payer.pay(FIRST, PIN)).toEqual({ unconfirmed: true })
		expect(calls.lookUp.mock.calls).toEqual([[FIRST.key]])
		expectUnconfirmed()
	})

	test.each([
		['on reconnecting', () => payer],
		['at the next start or sign-in', start],
	])('it is looked up %s, and never resent', async (when, payerThen) => {
		await leaveUnconfirmed()
		calls.lookUp.mockResolvedValue(operationOf(FIRST))
		await payerThen().resume()
		expect(onOperation.mock.calls).toEqual([[operationOf(FIRST), FIRST]])
		expect(sentKeys()).toEqual([FIRST.key])
	})

	test.each([401, 403, 423, 429])('a retry sends the same key, and a %i does not settle it', async status => {
		await leaveUnconfirmed()
		calls.submit.mockRejectedValueOnce(answer(status, 'denied'))
		expect((await payer.pay(FIRST, PIN)).denied.status).toBe(status)
		await payer.leave(FIRST.key)
		expectUnconfirmed()
		expect(sentKeys()).toEqual([FIRST.key, FIRST.key])
	})

	test('cancel voids the key, and settles nothing until the bank says so', async () => {
		await leaveUnconfirmed()
		calls.voidKey.mockRejectedValueOnce(TIMEOUT)
		expect(await payer.cancel()).toEqual({ unconfirmed: true })
		expectUnconfirmed()
		expect(await payer.cancel()).toEqual({ voided: true })
		expect(saved).toBeNull()
	})

	test('cancelling a payment that had charged her gives the receipt', async () => {
		await leaveUnconfirmed()
		calls.voidKey.mockResolvedValue({ voided: false, operation: operationOf(FIRST) })
		expect(await payer.cancel()).toEqual({ operation: operationOf(FIRST) })
		expect(onOperation).toHaveBeenCalledTimes(1)
	})

	test('no new payment starts until it is settled', async () => {
		await leaveUnconfirmed()
		expect(await start().pay(SECOND, PIN)).toEqual({ unconfirmed: true })
		expect(sentKeys()).toEqual([FIRST.key])
		expectUnconfirmed()
	})

	test.each([
		['leaving the review', () => payer.leave(FIRST.key)],
		['the next start', () => start().resume()],
		['the next payment', () => payer.pay(SECOND, PIN)],
	])('if every attempt was answered, %s voids the key quietly', async (name, goOn) => {
		calls.submit.mockRejectedValueOnce(WRONG_PIN)
		await payer.pay(FIRST, PIN)
		await payer.resume()
		expect(calls.voidKey).not.toHaveBeenCalled()
		await goOn()
		expect(calls.voidKey.mock.calls).toEqual([[FIRST.key]])
		expect(saved).toBeNull()
	})

	test('a quiet void that was lost is made again on reconnecting', async () => {
		calls.submit.mockRejectedValueOnce(answer(429, 'too_many_requests'))
		calls.voidKey.mockRejectedValueOnce(TIMEOUT)
		await payer.pay(FIRST, PIN)
		await payer.leave(FIRST.key)
		calls.voidKey.mockResolvedValue({ voided: false, operation: operationOf(FIRST) })
		await payer.resume()
		expect(onOperation.mock.calls).toEqual([[operationOf(FIRST), FIRST]])
	})
})

describe('"nothing was charged"', () => {
	test('is said at once for a refusal that names the key', async () => {
		await leaveUnconfirmed()
		calls.submit.mockRejectedValueOnce(noFunds(FIRST))
		expect((await payer.pay(FIRST, PIN)).refusal.code).toBe('insufficient_funds')
		expect(calls.voidKey).not.toHaveBeenCalled()
		expect(saved).toBeNull()
	})

	describe.each([
		[404, 'NotFound'],
		[422, 'pin_length'],
		[422, 'key_reused'],
	])('for a %i %s, which does not name it,', (status, code) => {
		const retry = async () => {
			await leaveUnconfirmed()
			calls.submit.mockRejectedValueOnce(answer(status, code))
			return payer.pay(FIRST, PIN)
		}

		test('is said once the key is void', async () => {
			expect((await retry()).refusal.code).toBe(code)
			expect(calls.voidKey.mock.calls).toEqual([[FIRST.key]])
		})

		test('is not said if another copy charged her', async () => {
			calls.voidKey.mockResolvedValue({ voided: false, operation: operationOf(FIRST) })
			expect(await retry()).toEqual({ operation: operationOf(FIRST) })
		})

		test('is not said while the void goes unanswered', async () => {
			calls.voidKey.mockRejectedValue(TIMEOUT)
			expect(await retry()).toEqual({ unconfirmed: true })
			expectUnconfirmed()
		})
	})
})

describe('an impatient customer', () => {
	test('makes one request and gets one receipt with a double tap', async () => {
		await Promise.all([payer.pay(FIRST, PIN), payer.pay(FIRST, PIN)])
		await payer.pay(FIRST, PIN)
		expect(sentKeys()).toEqual([FIRST.key])
		expect(onOperation).toHaveBeenCalledTimes(1)
	})

	test('who goes back and pays again while the first is on its way gets its receipt instead', async () => {
		const outcomes = await Promise.all([payer.pay(FIRST, PIN), payer.pay(SECOND, PIN)])
		expect(outcomes).toEqual(Array(2).fill({ operation: operationOf(FIRST) }))
		expect(sentKeys()).toEqual([FIRST.key])
		expect(await payer.pay(SECOND, PIN)).toEqual({ operation: operationOf(SECOND) })
	})

	test('has her second payment sent if the first was refused', async () => {
		calls.submit.mockRejectedValueOnce(noFunds(FIRST))
		const [, outcome] = await Promise.all([payer.pay(FIRST, PIN), payer.pay(SECOND, PIN)])
		expect(outcome).toEqual({ operation: operationOf(SECOND) })
	})

	test('who cancels during a retry hears how the retry ended', async () => {
		await leaveUnconfirmed()
		calls.submit.mockRejectedValueOnce(noFunds(FIRST))
		const [, outcome] = await Promise.all([payer.pay(FIRST, PIN), payer.cancel()])
		expect(outcome.refusal.code).toBe('insufficient_funds')
	})
})

describe('once her screens are gone, as after a sign-out,', () => {
	const pauseWhileSending = async () => {
		const sending = stall(calls.submit)
		const outcome = payer.pay(FIRST, PIN)
		const { reply } = await sending
		payer.pause()
		return () => {
			reply(operationOf(FIRST))
			return outcome
		}
	}

	test.each([
		['the next payer', start],
		['resuming', () => payer],
	])('a reply that nobody can see is left for %s to show', async (name, payerThen) => {
		const replyLate = await pauseWhileSending()
		await replyLate()
		expect(onOperation).not.toHaveBeenCalled()
		calls.lookUp.mockResolvedValue(operationOf(FIRST))
		await payerThen().resume()
		expect(onOperation).toHaveBeenCalledTimes(1)
	})

	test("a late reply does not erase the next payer's record", async () => {
		const replyLate = await pauseWhileSending()
		const next = start()
		calls.lookUp.mockResolvedValueOnce(operationOf(FIRST))
		await next.resume()
		calls.submit.mockRejectedValueOnce(TIMEOUT)
		await next.pay(SECOND, PIN)
		await replyLate()
		expect(saved.intent).toEqual(SECOND)
	})

	test("nothing more is sent, since the token may be another customer's", async () => {
		const saving = stall(vault.write)
		const outcome = payer.pay(FIRST, PIN)
		const { reply } = await saving
		payer.pause()
		reply()
		await Promise.all([outcome, payer.cancel()])
		for (const call of Object.values(calls)) expect(call).not.toHaveBeenCalled()
	})
})
