import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { sql } from 'kysely'
import { bodyOf, verdict } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'

const sandbox = await startTestSandbox()
const WATER = { type: 'bill', billerId: 'agua', reference: '1234 5678 9012' }

const internalPayee = async customer => {
	const recipient = await sandbox.customer({ name: 'Ana Torres Vega' })
	return {
		recipient,
		payeeId: (await customer.addPayee({ destination: recipient.savings.accountNumber })).id,
	}
}
const newPocket = async customer =>
	bodyOf(await customer.post('/pockets', { accountId: customer.savings.id, name: 'Viaje' }))

describe('no fee', () => {
	const TARGETS = {
		transfer_internal: async customer => ({ payeeId: (await internalPayee(customer)).payeeId }),
		transfer_interbank: async customer => ({ payeeId: (await customer.addPayee()).id }),
		credit_payment: customer => ({ loanAccountId: customer.credit.id }),
		bill: () => WATER,
		airtime: () => ({ phone: '+52 55 1234 5678', carrier: 'azul' }),
		donation: () => ({}),
		pocket_move: async customer => ({
			pocketId: (await newPocket(customer)).id,
			direction: 'in',
			pin: undefined,
		}),
	}
	for (const [type, target] of Object.entries(TARGETS)) {
		test(`${type} takes exactly its amount`, async () => {
			const customer = await sandbox.customer({ loan: await sandbox.groupLoan() })
			const { status, body } = await customer.pay({ type, ...(await target(customer)) })
			assert.deepEqual([status, body.type, body.status, body.feeCents], [201, type, 'completed', 0])
			assert.equal((await customer.account()).availableCents, 900_00)
			const moved = (await customer.movements()).filter(movement => movement.operationId === body.id)
			assert.deepEqual(
				moved.map(movement => movement.amountCents),
				type === 'pocket_move' ? [] : [-100_00],
			)
		})
	}

	test('a request that carries a fee is refused', async () => {
		const customer = await sandbox.customer()
		for (const field of ['feeCents', 'commission']) {
			const { status, body } = await customer.pay({ [field]: 1 })
			assert.deepEqual([status, body.field], [400, field])
		}
		assert.deepEqual(await customer.list('/operations'), [])
	})

	test('the database refuses a fee, an overdraft and a change to the ledger', async () => {
		const refuses = (statement, reason) => assert.rejects(statement.execute(sandbox.context.db), reason)
		await refuses(sql`update operations set fee_cents = 1`, /fee_is_zero/)
		await refuses(
			sql`update accounts set held_cents = balance_cents + 1 where type = 'savings'`,
			/available_not_negative/,
		)
		await refuses(sql`delete from entries`, /append-only/)
	})
})

describe('funds and limits', () => {
	test('a refusal creates no operation, and exactly the balance passes', async () => {
		const customer = await sandbox.customer()
		assert.equal(verdict(await customer.pay({ amountCents: 1000_01 })), '422 insufficient_funds')
		assert.equal(verdict(await customer.pay({ amountCents: 0 })), '422 amount_not_positive')
		assert.equal(verdict(await customer.pay({ amountCents: 1.5 })), '400 invalid_request')
		assert.deepEqual(await customer.list('/operations'), [])
		assert.equal(verdict(await customer.pay({ amountCents: 1000_00 })), '201')
	})

	test('simultaneous payments never overdraw', async () => {
		const customer = await sandbox.customer()
		const answers = await Promise.all(Array.from({ length: 30 }, () => customer.pay()))
		assert.equal(answers.filter(({ status }) => status === 201).length, 10)
		assert.equal((await customer.account()).availableCents, 0)
	})

	test('the daily limit passes at 50,000.00, says what is left, spares pockets and starts again', async () => {
		const customer = await sandbox.customer({ savingsCents: 200_000_00 })
		await customer.pay({ amountCents: 49_999_00 })
		const { body } = await customer.pay({ amountCents: 1_01 })
		assert.deepEqual([body.code, body.leftCents], ['daily_limit', 1_00])
		assert.equal(verdict(await customer.pay({ amountCents: 1_00 })), '201')
		const pocketId = (await newPocket(customer)).id
		assert.equal(verdict(await customer.pay({ type: 'pocket_move', pocketId, direction: 'in' })), '201')
		await sandbox.advanceClock(24 * 3600)
		assert.equal(verdict(await customer.pay({ amountCents: 50_000_00 })), '201')
	})

	test('airtime is at most 500.00, in the amounts that the carrier sells', async () => {
		const customer = await sandbox.customer()
		const topUp = amountCents =>
			customer.pay({ type: 'airtime', phone: customer.phone, carrier: 'azul', amountCents })
		assert.equal(verdict(await topUp(500_01)), '422 airtime_limit')
		assert.equal(verdict(await topUp(77_00)), '422 amount_not_sold')
		assert.equal(verdict(await topUp(500_00)), '201')
	})

	test('only her own active savings account can pay', async () => {
		const customer = await sandbox.customer({ loan: await sandbox.groupLoan() })
		const other = await sandbox.enrol()
		assert.equal(
			verdict(await customer.pay({ sourceAccountId: customer.credit.id })),
			'422 account_cannot_pay',
		)
		assert.equal(verdict(await customer.pay({ sourceAccountId: other.savings.id })), '404 not_found')
	})
})

describe('transfers', () => {
	test("the recipient gets the whole amount, and nothing of the sender's operation", async () => {
		const customer = await sandbox.customer()
		const { recipient, payeeId } = await internalPayee(customer)
		const sent = bodyOf(await customer.pay({ type: 'transfer_internal', payeeId, concept: ' Tanda ' }))
		const [received] = await recipient.movements()
		assert.deepEqual(
			[received.amountCents, received.description, received.concept, received.operationId],
			[100_00, 'Rosa P.', 'Tanda', null],
		)
		assert.equal(verdict(await recipient.get(`/operations/${sent.id}`)), '404 not_found')
	})

	test('a payment that names the payee as she reviewed it cannot follow a new number', async () => {
		const customer = await sandbox.customer()
		const { id, revision } = await customer.addPayee()
		const send = () => customer.pay({ type: 'transfer_interbank', payeeId: id, payeeRevision: revision })
		await customer.patch(`/payees/${id}`, { alias: 'Roberto' })
		assert.equal(verdict(await send()), '201')
		await customer.patch(`/payees/${id}`, { destination: '738180000000000014' })
		assert.equal(verdict(await send()), '422 payee_changed')
	})

	test('editing or deleting a payee never changes a receipt', async () => {
		const customer = await sandbox.customer()
		const payee = await customer.addPayee()
		const sent = bodyOf(await customer.pay({ type: 'transfer_interbank', payeeId: payee.id }))
		assert.match(sent.trackingKey, /^[A-Z0-9]{1,30}$/)
		await customer.patch(`/payees/${payee.id}`, { alias: 'Otro' })
		await customer.delete(`/payees/${payee.id}`)
		assert.deepEqual((await customer.get(`/operations/${sent.id}`)).body, sent)
	})
})

describe('loans', () => {
	const loanOf = async customer => bodyOf(await customer.get(`/loans/${customer.credit.id}`))
	const repay = (customer, amountCents) =>
		customer.pay({ type: 'credit_payment', loanAccountId: customer.credit.id, amountCents })

	test('arrears are paid first', async () => {
		const customer = await sandbox.customer({ loan: await sandbox.groupLoan() })
		const { body } = await repay(customer, 250_00)
		assert.deepEqual(body.split, {
			toArrearsCents: 100_00,
			toInstallmentCents: 150_00,
			remainingCents: 150_00,
			debtCents: 450_00,
			lateNumbers: [1],
			numbers: [2],
			dueDate: (await loanOf(customer)).nextDueDate,
			isAhead: false,
		})
		const loan = await loanOf(customer)
		assert.deepEqual([loan.arrearsCents, loan.nextDueCents, loan.outstandingCents], [0, 150_00, 450_00])
	})

	test('the cap applies before the funds check, one installment at a time, until nothing is due', async () => {
		const customer = await sandbox.customer({ loan: await sandbox.groupLoan() })
		assert.equal((await repay(customer, 9000_00)).body.amountCents, 400_00)
		assert.equal((await repay(customer, 9000_00)).body.amountCents, 300_00)
		assert.equal(verdict(await repay(customer, 1_00)), '422 nothing_due')
	})

	test('a group shows counts and totals only', async () => {
		const loan = await sandbox.groupLoan()
		const [payer, other] = [await sandbox.customer({ loan }), await sandbox.customer({ loan })]
		await repay(payer, 400_00)
		assert.deepEqual((await loanOf(other)).group, {
			memberCount: 2,
			paidCount: 1,
			paidCents: 400_00,
			dueCents: 400_00,
		})
	})

	test("paying arrears raises the group's paid total as its due total falls, and paying ahead moves neither", async () => {
		const customer = await sandbox.customer({ loan: await sandbox.groupLoan() })
		const totalsAfter = async amountCents => {
			await repay(customer, amountCents)
			const { paidCents, dueCents } = (await loanOf(customer)).group
			return [paidCents, dueCents]
		}
		assert.deepEqual(await totalsAfter(50_00), [50_00, 350_00])
		assert.deepEqual(await totalsAfter(350_00), [400_00, 0])
		assert.deepEqual(await totalsAfter(300_00), [400_00, 0])
	})
})

describe('bills', () => {
	test("the amount is the biller's, checked again on submit, and a paid bill owes nothing", async () => {
		const customer = await sandbox.customer()
		const scanned = '011234567890122701150000099999'
		const { reference, amountCents } = bodyOf(await customer.get(`/billers/luz/bill?reference=${scanned}`))
		assert.equal(reference, '123456789012')

		const bill = { type: 'bill', billerId: 'luz', reference: scanned, amountCents }
		assert.equal(
			verdict(await customer.pay({ ...bill, amountCents: amountCents + 1 })),
			'422 bill_amount_changed',
		)
		const paid = bodyOf(await customer.pay(bill))
		assert.equal(paid.reference, reference)
		assert.equal((await customer.pay({ ...bill, idempotencyKey: paid.idempotencyKey })).body.id, paid.id)
		assert.equal(verdict(await customer.pay(bill)), '422 bill_paid')
	})

	test('a reference must suit its biller', async () => {
		const customer = await sandbox.customer()
		assert.equal(verdict(await customer.pay({ ...WATER, reference: '123' })), '422 reference_invalid')
		assert.equal(verdict(await customer.pay({ ...WATER, billerId: 'constructor' })), '422 unknown_biller')
	})
})

describe('pockets', () => {
	test('a move changes what is available, works out of an emptied account, and closing returns it', async () => {
		const customer = await sandbox.customer()
		const pocket = await newPocket(customer)
		const move = (direction, amountCents) =>
			customer.pay({ type: 'pocket_move', pocketId: pocket.id, direction, amountCents })
		await move('in', 1000_00)
		assert.equal(verdict(await move('out', 1000_01)), '422 insufficient_funds')
		await move('out', 600_00)
		const account = await customer.account()
		assert.deepEqual([account.availableCents, account.balanceCents], [600_00, 1000_00])

		for (const close of [1, 2]) {
			assert.equal(
				(await customer.post(`/pockets/${pocket.id}/close`)).body.status,
				'closed',
				`close ${close}`,
			)
		}
		assert.equal((await customer.account()).availableCents, 1000_00)
		assert.equal(verdict(await move('in', 1_00)), '422 pocket_closed')
	})

	test('names are unique among open pockets, ignoring case and accents', async () => {
		const customer = await sandbox.customer()
		const create = name => customer.post('/pockets', { accountId: customer.savings.id, name })
		const first = bodyOf(await create('Útiles'))
		assert.equal(verdict(await create(' utiles')), '409 duplicate_pocket')
		await customer.post(`/pockets/${first.id}/close`)
		assert.equal(verdict(await create('utiles')), '201')
	})
})

test('the preview stores nothing, and warns of the same payment for ten minutes', async () => {
	const customer = await sandbox.customer()
	const preview = async amountCents =>
		bodyOf(
			await customer.post('/operations/preview', {
				...WATER,
				sourceAccountId: customer.savings.id,
				amountCents,
			}),
		)
	assert.deepEqual(await preview(100_00), {
		amountCents: 100_00,
		feeCents: 0,
		availableAfterCents: 900_00,
		dailyLeftCents: 50_000_00,
		repeatedAt: null,
		pendingAt: null,
	})
	const paid = bodyOf(await customer.pay(WATER))
	assert.equal((await preview(100_00)).repeatedAt, paid.createdAt)
	assert.equal((await preview(100_01)).repeatedAt, null)
	await sandbox.advanceClock(601)
	assert.equal((await preview(100_00)).repeatedAt, null)
})
