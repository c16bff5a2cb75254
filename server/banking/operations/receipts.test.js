import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addDays, bankDate } from '../../../rules/calendar.js'
import { bodyOf } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { findById } from '../../platform/db/findById.js'
import { orderFor } from './orders.js'
import { applyReport } from './settlement.js'

const sandbox = await startTestSandbox()
const { context } = sandbox

test('a loan payment names its group, and a bill her name for its biller', async () => {
	const customer = await sandbox.customer({ loan: await sandbox.groupLoan('Las Flores') })
	const repayment = bodyOf(await customer.pay({ type: 'credit_payment', loanAccountId: customer.credit.id }))
	assert.equal(repayment.recipient.groupName, 'Las Flores')

	const payee = await customer.addPayee({
		kind: 'biller',
		alias: 'Agua del puesto',
		billerId: 'agua',
		destination: '123456789012',
	})
	const { recipient } = bodyOf(await customer.pay({ type: 'bill', payeeId: payee.id }))
	assert.deepEqual(recipient, { name: 'Agua Municipal', alias: 'Agua del puesto' })
})

test("an order names the payer and the card's bank, and has words where she wrote only emoji", async () => {
	const customer = await sandbox.customer({ name: 'Íñigo Ejemplo' })
	const payee = await customer.addPayee({ alias: '❤️', destination: '4111111111111111', bankName: 'Klar' })
	const { id } = bodyOf(await customer.pay({ type: 'transfer_interbank', payeeId: payee.id, concept: '🎂' }))
	const order = await orderFor(await findById(context.db, 'operations', id), context)
	assert.deepEqual(
		[order.payerName, order.payerInterbankKey, order.bankCode, order.beneficiaryName, order.concept],
		['Inigo Ejemplo', customer.savings.interbankKey, '661', 'Beneficiario', 'Transferencia'],
	)
})

test('return cause 1 is read as 01', async () => {
	const customer = await sandbox.customer()
	const { id } = bodyOf(
		await customer.pay({ type: 'transfer_interbank', payeeId: (await customer.addPayee()).id }),
	)
	await applyReport(context, id, { status: 'returned', reason: '1' })
	assert.equal(bodyOf(await customer.get(`/operations/${id}`)).reason, '01')
})

test("a pocket's history has each direction, and its closing once", async () => {
	const customer = await sandbox.customer()
	const { id: pocketId } = bodyOf(
		await customer.post('/pockets', { accountId: customer.savings.id, name: 'Renta' }),
	)
	await customer.pay({ type: 'pocket_move', pocketId, direction: 'in', amountCents: 400_00 })
	await customer.pay({ type: 'pocket_move', pocketId, direction: 'out', amountCents: 150_00 })
	const close = async () => bodyOf(await customer.post(`/pockets/${pocketId}/close`))
	assert.deepEqual(await close(), await close())
	assert.deepEqual(
		(await customer.list('/operations')).map(move => [move.direction, move.amountCents, move.closesPocket]),
		[
			['out', 250_00, true],
			['out', 150_00, undefined],
			['in', 400_00, undefined],
		],
	)
	assert.equal((await customer.account()).availableCents, 1000_00)
})

test('a refusal says what she can pay, or when the daily limit starts again', async () => {
	const customer = await sandbox.customer({ savingsCents: 50_010_00 })
	const { createdAt } = bodyOf(await customer.pay({ amountCents: 50_000_00 }))
	assert.equal((await customer.pay({ amountCents: 11_00 })).body.availableCents, 10_00)
	const { leftCents, resetsAt, message } = (await customer.pay({ amountCents: 1_00 })).body
	assert.deepEqual([leftCents, resetsAt], [0, `${addDays(bankDate(createdAt), 1)}T06:00:00.000Z`])
	assert.match(message, /starts again at midnight/)
})

test('an airtime movement names the number that was topped up', async () => {
	const customer = await sandbox.customer()
	bodyOf(await customer.pay({ type: 'airtime', phone: '5555500171', carrier: 'azul' }))
	assert.equal((await customer.movements())[0].description, '55 5550 0171 · Móvil Azul')
})
