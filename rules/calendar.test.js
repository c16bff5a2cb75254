import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { bankDate, startOfBankDate } from './calendar.js'

test('the bank date agrees with the time zone database', () => {
	const zone = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/Mexico_City' })
	const instants = fc.date({ min: new Date('2023-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
	fc.assert(
		fc.property(instants, instant => bankDate(instant) === zone.format(instant)),
		{ seed: 1, numRuns: 2000 },
	)
})

test('a bank date begins at midnight in Mexico City', () => {
	const start = startOfBankDate('2027-01-06')
	assert.equal(start.toISOString(), '2027-01-06T06:00:00.000Z')
	assert.equal(bankDate(start - 1), '2027-01-05')
})
