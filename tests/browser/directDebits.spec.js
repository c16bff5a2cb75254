import { addDays, bankDate, typedDate } from '../../rules/calendar.js'
import { bodyOf, WRONG_PIN } from '../support/client.js'
import { coreClient } from '../support/core.js'
import { expect, test } from './support/test.js'

const openDebits = async (app, sandbox) => {
	const customer = await app.signIn(await sandbox.enrol())
	await app.tab('Payments')
	await app.tap('Direct debit')
	return customer
}

const fillDebit = async app => {
	await app.tap('Add direct debit')
	await app.fill('Biller or creditor', 'anah')
	await app.choose('Gas Anáhuac')
	await app.fill('Reference', '1234 5678')
	await app.fill('Maximum amount', '400')
	await app.tap('Authorize')
}

test('a direct debit is added with the PIN, suspended, resumed and cancelled', async ({ app, sandbox }) => {
	const customer = await openDebits(app, sandbox)
	const statuses = async () => (await customer.list('/direct-debits')).map(({ status }) => status)
	await expect(app.text('No direct debits yet')).toBeVisible()
	await fillDebit(app)
	await app.typePin(WRONG_PIN)
	await expect(app.text('Wrong PIN. Tries left: 4')).toBeVisible()
	await app.typePin()
	await expect(app.fact('Reference', '12345678')).toBeVisible()
	await expect(app.text('No charges yet')).toBeVisible()

	await app.tap('Suspend')
	await app.tap('Resume')
	expect(await statuses()).toEqual(['suspended'])
	await app.typePin()
	await expect(app.button('Suspend')).toBeVisible()
	expect(await statuses()).toEqual(['active'])

	await app.tap('Cancel direct debit')
	await app.tap('Yes, cancel it')
	await expect(app.text('Cancelled')).toBeVisible()
	await app.tap('Back')
	await expect(app.heading('Cancelled')).toBeVisible()
	expect(await statuses()).toEqual(['cancelled'])
})

test('the start date can be picked from the calendar', async ({ app, sandbox, page }) => {
	const customer = await openDebits(app, sandbox)
	const startDate = addDays(bankDate(await sandbox.advanceClock(0)), 40)
	await fillDebit(app)
	await app.tap('Open calendar')
	// The browser draws its calendar outside the page, and reports to this input.
	await page.locator('#app input[type=date]').fill(startDate, { force: true })
	await expect(app.field('Start date')).toHaveValue(typedDate(startDate))
	await app.tap('Authorize')
	await app.typePin()
	await expect(app.button('Suspend')).toBeVisible()
	expect(await customer.list('/direct-debits')).toMatchObject([{ startDate }])
})

test('a past date and a duplicate are refused, and what she typed stays', async ({ app, sandbox }) => {
	await openDebits(app, sandbox)
	await fillDebit(app)
	await app.typePin()
	await expect(app.button('Suspend')).toBeVisible()
	await app.tap('Back')

	await fillDebit(app)
	await app.typePin()
	await expect(app.text('You already have an active direct debit')).toBeVisible()
	await app.fill('Start date', '1/1/2020')
	await app.tap('Authorize')
	await expect(app.text('Choose today or a later date')).toBeVisible()
	await expect(app.field('Reference')).toHaveValue('1234 5678')
})

test('a charge shows on the direct debit and on Home, a rejected one says why, and she can change nothing offline', async ({
	app,
	sandbox,
	context,
}) => {
	const customer = await sandbox.customer()
	const { id } = bodyOf(
		await customer.post('/direct-debits', {
			accountId: customer.savings.id,
			creditorName: 'Gimnasio',
			reference: 'G-7',
			maxCents: 400_00,
			startDate: bankDate(await sandbox.advanceClock(0)),
			pin: customer.pin,
		}),
	)
	await app.signIn(customer)
	await expect(app.fact('Available balance', '$1,000.00')).toBeVisible()
	await app.tab('Payments')
	await app.tap('Direct debit')
	await app.tap(/Gimnasio/)
	await expect(app.text('No charges yet')).toBeVisible()
	await app.tap('Back')

	for (const amountCents of [250_00, 400_01])
		bodyOf(await coreClient(sandbox.url).create(`/direct-debits/${id}/charges`, { amountCents }))
	await app.tap(/Gimnasio/)
	await expect(app.text('-$250.00')).toBeVisible()
	await expect(app.text('Above your maximum')).toBeVisible()
	await app.tap('Back')
	await app.tap('Back')
	await app.tab('Home')
	await expect(app.fact('Available balance', '$750.00')).toBeVisible()

	await app.tab('Payments')
	await app.tap('Direct debit')
	await app.tap(/Gimnasio/)
	await context.setOffline(true)
	await expect(app.text('No connection; try again when online')).toBeVisible()
	await expect(app.text(/^Last updated/)).toBeVisible()
	await expect(app.button('Suspend')).toBeDisabled()
})
