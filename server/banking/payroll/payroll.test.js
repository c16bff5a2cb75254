import assert from 'node:assert/strict'
import { test } from 'node:test'
import times from 'lodash/times.js'
import { interbankKeyFor } from '../../../rules/destinations.js'
import { bodyOf, OUTSIDE_KEY, verdict } from '../../../tests/support/client.js'
import { coreClient } from '../../../tests/support/core.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'

const sandbox = await startTestSandbox()
const core = coreClient(sandbox.url)

const request = (customer, changes) =>
	customer.post('/payroll-requests', {
		employerName: 'Textiles del Sur',
		originBank: 'BBVA',
		originInterbankKey: OUTSIDE_KEY,
		consent: true,
		...changes,
	})
const report = ({ id }, body) => core.post(`/payroll-requests/${id}/status`, body)

test('a request needs consent, a valid key at another bank, and a savings account', async () => {
	const rosa = await sandbox.customer()
	assert.equal((await request(rosa, { consent: false })).body.field, 'consent')
	assert.equal(
		verdict(await request(rosa, { originInterbankKey: '012180001234567890' })),
		'422 key_check_digit',
	)
	assert.equal(
		verdict(await request(rosa, { originInterbankKey: rosa.savings.interbankKey })),
		'422 own_bank_key',
	)
	assert.equal(
		verdict(await request(await sandbox.customer({ savingsCents: null }))),
		'422 savings_account_required',
	)

	const made = bodyOf(await request(rosa, { originInterbankKey: '012 180 00123456789 9' }))
	assert.deepEqual(
		[made.status, made.originInterbankKey, made.accountId],
		['submitted', OUTSIDE_KEY, rosa.savings.id],
	)
})

test('the bank follows from the interbank key, and is asked for only if its code is unknown', async () => {
	const bankOf = async changes => bodyOf(await request(await sandbox.customer(), changes)).originBank
	assert.equal(await bankOf({ originBank: 'BANORTE' }), 'BBVA')
	assert.equal(await bankOf({ originBank: undefined }), 'BBVA')

	const originInterbankKey = interbankKeyFor('987', '00123456789')
	const unnamed = await request(await sandbox.customer(), { originInterbankKey, originBank: undefined })
	assert.deepEqual([verdict(unnamed), unnamed.body.field], ['422 required', 'originBank'])
	assert.equal(await bankOf({ originInterbankKey, originBank: 'Banco Nuevo' }), 'Banco Nuevo')
})

test('only one request is open at a time, and a repeat returns it', async () => {
	const rosa = await sandbox.customer()
	const idempotencyKey = crypto.randomUUID()
	const copies = await Promise.all(times(3, () => request(rosa, { idempotencyKey })))
	assert.deepEqual(copies.map(verdict).sort(), ['200', '200', '201'])
	assert.equal(verdict(await request(rosa)), '409 payroll_request_open')

	bodyOf(await report(copies[0].body, { status: 'in_review' }))
	assert.equal(verdict(await request(rosa)), '409 payroll_request_open')
	bodyOf(await report(copies[0].body, { status: 'rejected', reason: 'La cuenta no es de nómina' }))
	assert.equal(verdict(await request(rosa)), '201')
	assert.deepEqual(
		(await rosa.list('/payroll-requests')).map(({ status, reason }) => [status, reason]),
		[
			['submitted', null],
			['rejected', 'La cuenta no es de nómina'],
		],
	)
})

test('the core system picks a request up, and its decision is final', async () => {
	const made = bodyOf(await request(await sandbox.customer()))
	assert.deepEqual(bodyOf(await core.get('/payroll-requests?status=submitted')).items[0], made)

	const approved = bodyOf(await report(made, { status: 'approved' }))
	assert.deepEqual(bodyOf(await report(made, { status: 'approved' })), approved)
	for (const status of ['in_review', 'rejected'])
		assert.equal(verdict(await report(made, { status })), '409 payroll_request_settled')
})
