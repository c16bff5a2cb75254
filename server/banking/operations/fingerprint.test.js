import assert from 'node:assert/strict'
import { test } from 'node:test'
import { digest } from '../../platform/secrets.js'
import { fingerprintOf } from './fingerprint.js'

const PAYMENT = { type: 'donation', sourceAccountId: 'a', amountCents: 100 }

test('a payment has the fingerprint that format 1 stored for it', () => {
	assert.equal(fingerprintOf(PAYMENT), digest(`["donation","a",100${',null'.repeat(10)}]`))
})

test('a field that no list names counts, in any order, unless it is empty', () => {
	const withMore = more => fingerprintOf({ ...PAYMENT, ...more })
	assert.equal(new Set([{}, { cause: 'a' }, { cause: 'b' }, { note: 'a' }].map(withMore)).size, 4)
	assert.equal(withMore({ cause: 'a', note: 'b' }), withMore({ note: 'b', cause: 'a' }))
	assert.equal(withMore({ cause: null }), withMore({}))
})

test('the PIN, the location and a stated fee of 0 do not count', () => {
	const copy = { ...PAYMENT, idempotencyKey: 'k', pin: '1', latitude: 1, longitude: 2, feeCents: 0 }
	assert.equal(fingerprintOf(copy), fingerprintOf(PAYMENT))
})
