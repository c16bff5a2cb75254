import assert from 'node:assert/strict'
import { test } from 'node:test'
import { allocatePayment, groupStatus, loanPosition, splitPayment } from './loans.js'

const schedule = (...paid) =>
	['2027-01-01', '2027-01-08', '2027-01-15'].map((dueDate, at) => ({
		number: at + 1,
		dueDate,
		amountCents: 300_00,
		interestCents: 50_00,
		paidCents: paid[at] ?? 0,
	}))

test('an installment is late from the day after its due date', () => {
	assert.equal(loanPosition(schedule(), '2027-01-01').arrearsCents, 0)
	assert.equal(loanPosition(schedule(), '2027-01-02').arrearsCents, 300_00)
})

test('total due is the arrears and what is left of the current installment', () =>
	assert.deepEqual(loanPosition(schedule(200_00), '2027-01-06'), {
		outstandingCents: 600_00,
		arrearsCents: 100_00,
		nextDueCents: 300_00,
		nextDueDate: '2027-01-08',
		totalDueCents: 400_00,
	}))

test('a payment goes to arrears first and is capped at the total due', () => {
	const position = loanPosition(schedule(200_00), '2027-01-06')
	assert.deepEqual(splitPayment(position, 250_00), {
		amountCents: 250_00,
		toArrearsCents: 100_00,
		toInstallmentCents: 150_00,
		remainingCents: 150_00,
	})
	assert.equal(splitPayment(position, 900_00).amountCents, 400_00)
})

test('within an installment, interest is paid before principal', () => {
	const shares = allocatePayment(schedule(200_00), 130_00)
	assert.deepEqual(
		shares.map(({ installment, cents, interestCents }) => [installment.number, cents, interestCents]),
		[
			[1, 100_00, 0],
			[2, 30_00, 30_00],
		],
	)
})

test('a member in arrears has not paid, and one who paid ahead counts once', () =>
	assert.deepEqual(groupStatus([schedule(200_00), schedule(300_00, 300_00, 300_00)], '2027-01-06'), {
		memberCount: 2,
		paidCount: 1,
		paidCents: 300_00,
		dueCents: 400_00,
	}))
