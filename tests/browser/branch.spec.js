import { expect, test } from './support/test.js'

test("the panel's cash repayment, withdrawal and reversal reach the app", async ({ app, sandbox, page }) => {
	await page.setViewportSize({ width: 1280, height: 800 })
	const customer = await app.signIn(await sandbox.enrol({ loan: await sandbox.groupLoan() }))
	const panel = page.getByRole('complementary', { name: 'Sandbox' })
	const serve = async (name, pesos) => {
		await panel.getByLabel('Pesos in cash').fill(pesos)
		await panel.getByRole('button', { name }).click()
	}

	await panel.getByLabel('Her phone number').fill(customer.phone)
	await serve('Make a withdrawal', '1,000.01')
	await expect(panel).toContainText('Insufficient funds')
	await serve('Take a cash repayment', '100')
	await expect(panel).toContainText('Cash repayment of $100.00')
	await serve('Make a withdrawal', '250')
	await expect(panel).toContainText('Withdrawal of $250.00')
	await panel.getByRole('button', { name: 'Reverse', exact: true }).first().click()
	await expect(panel.getByRole('button', { name: 'Reversed' })).toBeVisible()
	expect((await customer.get(`/loans/${customer.credit.id}`)).body.arrearsCents).toBe(0)

	await app.reopen(customer)
	await app.tap(/Savings account/)
	await expect(app.button(/[+-]\$/)).toHaveText([
		/Reversed by the bank.*\+\$250.00/,
		/Withdrawal · Reversed.*-\$250.00/,
		/Opening balance/,
	])
	await app.button(/-\$250.00/).click()
	await expect(app.text('Reversed on')).toBeVisible()
	await expect(app.text('gave you the money back')).toBeHidden()

	await app.reopen(customer)
	await app.tap(/Group (credit|loan)/)
	await app.tap('Loan movements')
	await expect(app.button(/[+-]\$/)).toHaveText([/Cash repayment.*\+\$100.00/, /Loan granted.*-\$700.00/])
})
