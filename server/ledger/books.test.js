import assert from 'node:assert/strict'
import { test } from 'node:test'
import { deposit } from '../accounts/open.js'
import { startTestSandbox } from '../testing/sandbox.js'
import { BANK_ACCOUNTS, withBooks } from './books.js'

const sandbox = await startTestSandbox()
const { bank } = sandbox

test('a write that breaks a constraint fails with that error, and undoes its whole transaction', async () => {
	const customer = await sandbox.customer()
	const take = cents =>
		withBooks(bank, async books => {
			const [account] = await books.lockAccounts([customer.savings.id])
			await books.db
				.updateTable('accounts')
				.set({ productName: `${cents}` })
				.where('id', '=', account.id)
				.execute()
			books.post(account, BANK_ACCOUNTS.cash, cents, { kind: 'direct_debit' })
		})
	const stored = async () => {
		const { productName, balanceCents } = await customer.account()
		return [productName, balanceCents]
	}

	const before = await stored()
	await assert.rejects(take(1000_01), { constraint: 'available_not_negative' })
	assert.deepEqual(await stored(), before)
	await take(1000_00)
	assert.deepEqual(await stored(), ['100000', 0])
})

test('text that looks like array syntax is stored as it is', async () => {
	const customer = await sandbox.customer({ savingsCents: 0 })
	const texts = ['NULL', '', ' a, b ', '{"x"}', '\\', '\\"', 'line\nbreak', 'ñ 🌱', null]
	await withBooks(bank, async books => {
		const [account] = await books.lockAccounts([customer.savings.id])
		for (const reference of texts) deposit(books, account, { amountCents: 1, reference })
	})
	assert.deepEqual((await customer.movements()).map(({ reference }) => reference).reverse(), texts)
})
