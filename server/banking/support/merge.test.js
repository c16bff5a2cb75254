import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bodyOf, randomPhone } from '../../../tests/support/client.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { withBooks } from '../../ledger/books.js'
import { adoptCallbackOfPhone } from './merge.js'
import { textsOf } from './texts.js'

const sandbox = await startTestSandbox()
const text = async (from, words) =>
	bodyOf(await sandbox.post('/sandbox/sms', { id: crypto.randomUUID(), from, text: words }))
const tap = async customer =>
	bodyOf(await customer.post('/support-requests', { kind: 'callback', channel: 'app' }))
const wordsOf = async request => (await textsOf(sandbox.context.db, request)).map(({ text }) => text)

test('a number that texts and is then enrolled has one request', async () => {
	const phone = randomPhone()
	await text(phone, 'AYUDA soy nueva')
	const customer = await sandbox.customer({ phone })
	const request = await tap(customer)
	assert.deepEqual(await customer.list('/support-requests'), [request])
	assert.deepEqual(await wordsOf(request), ['AYUDA soy nueva'])
})

for (const first of ['her old number', 'her new number']) {
	test(`when both numbers asked, ${first} first, the earlier promise stands with all her texts`, async () => {
		const [customer, phone] = [await sandbox.customer(), randomPhone()]
		const senders = first === 'her old number' ? [customer.phone, phone] : [phone, customer.phone]
		for (const from of senders) await text(from, `AYUDA ${from}`).then(() => sandbox.advanceClock(60))
		await withBooks(sandbox.context, books => adoptCallbackOfPhone(books, { id: customer.id, phone }))

		const [kept, ...others] = await customer.list('/support-requests')
		assert.deepEqual([kept.status, others], ['open', []])
		const [earliest] = await textsOf(sandbox.context.db, kept)
		assert.equal(earliest.receivedAt.toISOString(), kept.createdAt)
		assert.deepEqual(
			await wordsOf(kept),
			senders.map(from => `AYUDA ${from}`),
		)
	})
}
