import assert from 'node:assert/strict'
import { test } from 'node:test'
import { OUTSIDE_KEY, verdict } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'

const sandbox = await startTestSandbox()
const add = (customer, payee) => customer.post('/payees', { kind: 'transfer', alias: 'Beto', ...payee })

test('a wrong destination is refused on its field, and nothing is stored', async () => {
	const customer = await sandbox.customer()
	for (const [destination, code, field] of [
		['01218000123456789', 'destination_length', 'destination'],
		['012180001234567890', 'key_check_digit', 'destination'],
		['4111 1111 1111 1111', 'bank_required', 'bankName'],
		['00000000000', 'account_not_found', 'destination'],
	]) {
		const { status, body } = await add(customer, { destination })
		assert.deepEqual([status, body.code, body.field], [422, code, field])
	}
	assert.deepEqual(await customer.list('/payees'), [])
})

test('a key with an unknown bank code is accepted', async () => {
	const payee = await (await sandbox.customer()).addPayee({ destination: '799180000000000011' })
	assert.equal(payee.bankName, null)
})

test('payees are listed A to Z, by kind', async () => {
	const customer = await sandbox.customer()
	await customer.addPayee({ alias: 'Otra' })
	for (const [at, alias] of ['Zoe', 'ana', 'Ángel'].entries()) {
		await customer.addPayee({ kind: 'airtime', alias, destination: `551234567${at}` })
	}
	assert.deepEqual(
		(await customer.list('/payees?kind=airtime')).map(payee => payee.alias),
		['ana', 'Ángel', 'Zoe'],
	)
})

test('a repeat of the key returns the payee, and a duplicate is refused however it is written', async () => {
	const customer = await sandbox.customer()
	const payee = { destination: OUTSIDE_KEY, idempotencyKey: crypto.randomUUID() }
	assert.deepEqual((await Promise.all([add(customer, payee), add(customer, payee)])).map(verdict).sort(), [
		'200',
		'201',
	])
	assert.equal(
		verdict(await add(customer, { destination: '012-180-00123456789-9\n' })),
		'409 duplicate_payee',
	)
})

test('our own interbank key is that same account, shown by first name and initial', async () => {
	const [customer, { savings }] = [await sandbox.customer(), await sandbox.enrol({ name: 'Ana Torres Vega' })]
	const payee = await customer.addPayee({ destination: savings.interbankKey })
	assert.equal(payee.holderName, 'Ana T.')
	assert.equal(verdict(await add(customer, { destination: savings.accountNumber })), '409 duplicate_payee')
	assert.equal(
		(await customer.pay({ type: 'transfer_interbank', payeeId: payee.id })).body.type,
		'transfer_internal',
	)
})

test('she may try 30 new account numbers a day, misses included', async () => {
	const customer = await sandbox.customer()
	const guess = number => add(customer, { destination: String(number).padStart(11, '0') })
	for (let number = 0; number < 30; number++) await guess(number)
	assert.equal(verdict(await guess(30)), '429 too_many_lookups')
	assert.equal(verdict(await guess(3)), '422 account_not_found')
	await sandbox.advanceClock(24 * 3600)
	assert.equal(verdict(await guess(30)), '422 account_not_found')
})

test('an edit follows the same rules as a new payee', async () => {
	const customer = await sandbox.customer()
	await customer.addPayee()
	const { id } = await customer.addPayee({ destination: '738180000000000014' })
	assert.equal(
		verdict(await customer.patch(`/payees/${id}`, { destination: OUTSIDE_KEY })),
		'409 duplicate_payee',
	)
	assert.equal((await customer.patch(`/payees/${id}`, { alias: ' Lupe ' })).body.alias, 'Lupe')
})

const CARD = '4111111111111111'

test("the banks are Banxico's participants, under the names that people know", async () => {
	const banks = await (await sandbox.customer()).list('/banks')
	const nameOf = wanted => banks.find(({ code }) => code === wanted).name
	assert.equal(banks.length, 94)
	assert.deepEqual(['166', '138', '661'].map(nameOf), ['Banco del Bienestar', 'Ualá', 'Klar'])
})

test("a card's bank is given by its code, its name or a former name, and no other", async () => {
	const customer = await sandbox.customer()
	assert.equal(
		verdict(await add(customer, { destination: CARD, bankName: 'Caja del pueblo' })),
		'422 bank_required',
	)
	assert.equal(verdict(await add(customer, { destination: CARD, bankCode: '000' })), '422 bank_required')
	for (const bank of [{ bankCode: '138' }, { bankName: 'uala' }, { bankName: 'ABC CAPITAL' }]) {
		const { id, bankCode, bankName } = await customer.addPayee({ destination: CARD, ...bank })
		assert.deepEqual([bankCode, bankName], ['138', 'Ualá'])
		await customer.delete(`/payees/${id}`)
	}
})

test('an account or a key that is edited into a card needs its bank chosen', async () => {
	const [customer, { savings }] = [await sandbox.customer(), await sandbox.enrol()]
	for (const destination of [savings.accountNumber, OUTSIDE_KEY]) {
		const { id } = await customer.addPayee({ destination })
		assert.equal(verdict(await customer.patch(`/payees/${id}`, { destination: CARD })), '422 bank_required')
		const { body } = await customer.patch(`/payees/${id}`, { destination: CARD, bankCode: '661' })
		assert.deepEqual([body.bankName, body.holderName], ['Klar', null])
		await customer.delete(`/payees/${id}`)
	}
})

test("a payment that she reviewed is refused once its card's bank has changed, but not its name", async () => {
	const customer = await sandbox.customer()
	const { id, revision } = await customer.addPayee({ destination: CARD, bankCode: '127' })
	const pay = async () =>
		verdict(await customer.pay({ type: 'transfer_interbank', payeeId: id, payeeRevision: revision }))
	await customer.patch(`/payees/${id}`, { alias: 'Mamá', destination: CARD })
	assert.equal(await pay(), '201')
	await customer.patch(`/payees/${id}`, { bankName: 'Klar' })
	assert.equal(await pay(), '422 payee_changed')
})

test('a payee added by our own key shows the last digits that its holder sees', async () => {
	const [customer, holder] = [
		await sandbox.customer(),
		await sandbox.customer({ name: 'Ma. Guadalupe Ejemplo' }),
	]
	const payee = await customer.addPayee({ destination: holder.savings.interbankKey })
	const { recipient } = (await customer.pay({ type: 'transfer_internal', payeeId: payee.id })).body
	const { maskedNumber } = await holder.account()
	for (const { holderName, last4 } of [payee, recipient])
		assert.deepEqual([holderName, `•••• ${last4}`], ['Ma. Guadalupe E.', maskedNumber])
})

test('she is given her name, bank and numbers to be paid at, for savings alone', async () => {
	const customer = await sandbox.customer({ loan: await sandbox.groupLoan() })
	const { interbankKey, accountNumber } = customer.savings
	const detailsOf = ({ id }) => customer.get(`/accounts/${id}/receiving-details`)
	assert.deepEqual((await detailsOf(customer.savings)).body, {
		holderName: 'Rosa Prueba',
		bankName: 'Microcrédito',
		interbankKey,
		accountNumber,
	})
	assert.equal(verdict(await detailsOf(customer.credit)), '422 account_cannot_receive')
})
