import { parseInterbankKey } from '../../rules/destinations.js'
import { bodyOf, OUTSIDE_KEY } from '../support/client.js'
import { coreClient } from '../support/core.js'
import { expect, test } from './support/test.js'

const tick = (app, name) => app.page.getByRole('checkbox', { name }).click()

test('a payroll request needs consent, shows its status, and can be followed by another once rejected', async ({
	app,
	sandbox,
}) => {
	const customer = await app.signIn(await sandbox.enrol())
	const openPayroll = async () => {
		await app.tab('Payments')
		await app.tap('Payroll portability')
	}
	await openPayroll()
	await app.fill('Employer', 'Textiles del Sur')
	await app.fill('Interbank key', OUTSIDE_KEY)
	await expect(app.fact('Current bank', 'BBVA')).toBeVisible()
	await app.tap('Send request')
	await expect(app.text('We need your consent')).toBeInViewport()
	await tick(app, 'I agree')
	await app.tap('Send request')
	await expect(app.text('Request submitted')).toBeVisible()
	await expect(app.fact('Current bank', 'BBVA')).toContainText('7899')
	await expect(app.button('Make another request')).toBeHidden()

	const [{ id }] = await customer.list('/payroll-requests')
	const decision = { status: 'rejected', reason: 'La cuenta no es de nómina' }
	bodyOf(await coreClient(sandbox.url).post(`/payroll-requests/${id}/status`, decision))
	await app.tap('Back')
	await openPayroll()
	await expect(app.fact('Reason', decision.reason)).toBeVisible()
	await app.tap('Make another request')
	await expect(app.field('Employer')).toHaveValue('')
})

test('a new customer opens her savings account once, although the first answer is lost', async ({
	app,
	sandbox,
	page,
}) => {
	const customer = await app.signIn(await sandbox.enrol({ savingsCents: null }))
	await app.tap('Open savings account')
	await expect(app.text('No minimum balance')).toBeVisible()
	await app.tap('Open account')
	await expect(app.text('Accept the terms to open the account')).toBeVisible()
	await tick(app, 'I accept the terms')
	await app.tap('Open account')

	await page.route('**/accounts', route => route.fetch().then(() => route.abort()), { times: 1 })
	await app.typePin()
	await expect(app.text('You already have Ahorro Digital')).toBeVisible()
	await app.tap('Back')

	await expect(app.fact('Available balance', '$0.00')).toBeVisible()
	await expect(app.button(/Ahorro Digital/)).toBeVisible()
	const accounts = await customer.list('/accounts')
	expect(accounts).toHaveLength(1)
	expect(parseInterbankKey(accounts[0].interbankKey).problem).toBeUndefined()

	await app.tab('Profile')
	await app.tap(/Open savings account/)
	await expect(app.text('You already have Ahorro Digital')).toBeVisible()
})

const openFinder = async (app, sandbox) => {
	await app.signIn(await sandbox.enrol())
	await app.tab('Profile')
	await app.tap(/Branch\/ATM finder/)
}

test('the finder plots and lists the nearest points, and calls no other host', async ({
	app,
	sandbox,
	page,
	context,
}) => {
	const origins = new Set()
	page.on('request', request => origins.add(new URL(request.url()).origin))
	await context.grantPermissions(['geolocation'])
	await context.setGeolocation({ latitude: 19.36, longitude: -99.162 })
	await openFinder(app, sandbox)

	await expect(app.text('1. Coyoacán')).toBeVisible()
	await expect(app.text('Branch · 1.1 km')).toBeVisible()
	await expect(page.getByRole('img', { name: 'Map' }).locator('text')).toHaveCount(6)
	expect([...origins]).toEqual([sandbox.url])
})

test('with location denied, the finder searches by city', async ({ app, sandbox, context }) => {
	await context.grantPermissions([])
	await openFinder(app, sandbox)
	await expect(app.text('We do not have your location')).toBeVisible()

	const city = app.page.getByLabel('Search by city')
	await city.fill('merida')
	await expect(app.text('1. San Benito')).toBeVisible()
	await city.fill('Atlántida')
	await expect(app.text('We found no branches or ATMs')).toBeVisible()
})
