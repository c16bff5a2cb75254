import { PIN, randomPhone, WRONG_PIN } from '../support/client.js'
import { expect, test } from './support/test.js'

const NEW_PIN = '905372'

const balance = (app, amount = '$1,000.00') => app.fact('Available balance', amount)
// All but the device tokens, which name their customers by id and outlive a sign-out.
const stored = page =>
	page.evaluate(() => JSON.stringify({ ...localStorage, 'keychain:device-tokens': null }))

// The page itself still loads, as an installed app would.
const cutData = page =>
	page.route('**/*', route => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()))

const missPin = async (app, attemptsLeft) => {
	await app.typePin(WRONG_PIN)
	await expect(app.text(`Wrong PIN. Tries left: ${attemptsLeft}`)).toBeVisible()
}

test('a wrong code is told at once, and the first of two codes is accepted', async ({
	app,
	sandbox,
	page,
}) => {
	const customer = await sandbox.enrol()
	await page.goto(sandbox.url)
	await app.fill('Phone or customer number', customer.phone)
	const first = await sandbox.codeAfter(customer.phone, () => app.tap('Continue'))
	const second = await sandbox.codeAfter(customer.phone, () => app.tap('Ask for the code again'))
	await expect(app.text('If no new text comes, use the latest code')).toBeVisible()

	await app.fill(
		'Code',
		['000000', '000001', '000002'].find(code => code !== first && code !== second),
	)
	await expect(app.text('That code is wrong or has expired. Tries left: 4')).toBeVisible()
	await app.fill('Code', first)
	await app.typePin(customer.pin)
	await expect(balance(app)).toBeVisible()
})

test('a cold start shows nothing before the PIN, and then fresh balances in one round trip', async ({
	app,
	sandbox,
	page,
}) => {
	const customer = await app.signIn(await sandbox.enrol())
	await expect(balance(app)).toBeVisible()
	await customer.pay()
	await page.reload()
	const calls = []
	page.on('request', request => calls.push(new URL(request.url()).pathname))
	await expect(app.heading('Welcome back, Rosa')).toBeVisible()
	expect(await page.locator('#app').textContent()).not.toContain('$')

	await missPin(app, 4)
	await app.unlock(customer)
	await expect(balance(app, '$900.00')).toBeVisible()
	expect(calls).not.toContain('/accounts')
})

test('five minutes in the background lock it, and she comes back to what she had typed', async ({
	app,
	sandbox,
	page,
}) => {
	const customer = await app.signIn(await sandbox.enrol())
	await app.tab('Profile')
	await app.tap('E-mail')
	await app.fill('E-mail', 'rosa@exa')
	await app.leaveFor(4)
	await app.tap('Back')
	await expect(app.text('Discard what you typed?')).toBeVisible()

	await app.leaveFor(5)
	await expect(app.lockScreen()).toBeVisible()
	await expect(page.getByLabel('PIN', { exact: true })).toBeFocused()
	await expect(app.text('Discard what you typed?')).toHaveCount(0)
	await expect(app.text('Contact details')).toHaveCount(0)
	await expect(app.field('E-mail')).toHaveCount(0)

	await app.unlock(customer)
	await expect(app.field('E-mail')).toHaveValue('rosa@exa')
})

test('setting the clock back locks it', async ({ app, sandbox }) => {
	await app.signIn(await sandbox.enrol())
	await app.leaveFor(-1)
	await expect(app.lockScreen()).toBeVisible()
	await expect(balance(app)).toHaveCount(0)
})

test('five wrong PINs lock her out for 30 minutes, and Help still opens', async ({ app, sandbox, page }) => {
	const customer = await app.signIn(await sandbox.enrol())
	await page.reload()
	for (const attemptsLeft of [4, 3, 2, 1]) await missPin(app, attemptsLeft)
	await app.typePin(WRONG_PIN)
	const lockOut = app.text(/^Too many wrong PINs. You can try again at \d/)
	await expect(lockOut).toBeVisible()

	await page.reload()
	await expect(lockOut).toBeVisible()
	const refused = page.waitForResponse('**/auth/unlock')
	await app.typePin(PIN)
	expect((await refused).status()).toBe(423)
	await app.tap('Get help')
	await expect(app.heading('Help')).toBeVisible()

	await sandbox.advanceClock(30 * 60)
	await app.reopen(customer)
	await expect(balance(app)).toBeVisible()
})

test('with no data the PIN opens the cached balances, and a wrong one does not', async ({
	app,
	sandbox,
	page,
}) => {
	const customer = await app.signIn(await sandbox.enrol())
	await expect.poll(() => stored(page)).toContain('availableCents')
	await cutData(page)
	await page.reload()
	await app.typePin(WRONG_PIN)
	await expect(app.text('Tries left before you are signed out: 4')).toBeVisible()

	await app.unlock(customer)
	await expect(balance(app)).toBeVisible()
	await expect(app.button('Transfer')).toBeDisabled()
})

test('she is told why a token has ended', async ({ app, sandbox, page }) => {
	const customer = await app.signIn(await sandbox.enrol())
	await sandbox.signIn(customer)
	await app.tap('Refresh')
	await expect(app.text(/after a sign-in on another phone/)).toBeVisible()

	await app.signIn(customer)
	await sandbox.advanceClock(30 * 24 * 3600)
	await page.reload()
	await app.typePin()
	await expect(app.text('Your sign-in has expired')).toBeVisible()
})

test('after sign-out a second customer on the same phone sees nothing of the first, online or offline', async ({
	app,
	sandbox,
	page,
}) => {
	const first = await app.signIn(await sandbox.enrol({ name: 'Primera Clienta', savingsCents: 7654_32 }))
	await first.addPayee({ alias: 'Comadre Chela' })
	await app.tap('Transfer')
	await expect.poll(() => stored(page)).toContain('Comadre Chela')
	await app.tap('Back')
	await app.signOut()
	await expect.poll(async () => (await first.get('/accounts')).status).toBe(401)

	const ofTheFirst = new RegExp(
		['Primera', 'Chela', '7,654.32', ':765432', first.phone, first.id, first.token].join('|'),
	)
	const seesOnlyHerOwn = async () => {
		await expect(balance(app)).toBeVisible()
		await app.tab('Profile')
		await expect(app.text('Segunda Clienta')).toBeVisible()
		await app.tab('Home')
		expect(await page.locator('#app').textContent()).not.toMatch(ofTheFirst)
		expect(await stored(page)).not.toMatch(ofTheFirst)
	}

	const second = await app.signIn(await sandbox.enrol({ name: 'Segunda Clienta', pin: NEW_PIN }))
	await seesOnlyHerOwn()
	await app.tap('Transfer')
	await expect(app.text('Add your first recipient')).toBeVisible()

	await expect.poll(() => stored(page)).toContain('availableCents')
	await cutData(page)
	await page.reload()
	await app.typePin(first.pin)
	await expect(app.text(/^Wrong PIN/)).toBeVisible()
	await app.unlock(second)
	await seesOnlyHerOwn()
})

test('she can sign out from the lock screen with no data', async ({ app, sandbox, page }) => {
	const customer = await app.signIn(await sandbox.enrol())
	await cutData(page)
	await page.reload()
	await app.tap('Sign out')
	await app.tap('Yes, sign out')
	await expect(app.field('Phone or customer number')).toBeVisible()
	await expect.poll(() => stored(page)).not.toContain(customer.id)
})

test.describe('choosing a PIN', () => {
	const core = sandbox => sandbox.withToken({}, 'sandbox-core')
	const activationCodeFor = async (sandbox, { id }) =>
		(await core(sandbox).post(`/core/customers/${id}/activation-code`)).body.code

	const choosePin = async (app, pin, again = pin) => {
		await app.fill('New PIN', pin)
		await app.fill('Repeat the new PIN', again)
		await app.tap('Save PIN')
	}

	test('a forgotten PIN takes the texted code and an activation code', async ({ app, sandbox, page }) => {
		const customer = await app.signIn(await sandbox.enrol())
		await page.reload()
		await app.tap('I forgot my PIN')
		await app.tap('I have the code')
		await app.passCode(customer)
		await app.tap('I have no PIN')

		await app.fill('Activation code', '000 000 000')
		await choosePin(app, '123456', '123465')
		await expect(app.text('Choose a PIN without repeated or consecutive digits')).toBeVisible()
		await expect(app.text('The two PINs do not match')).toBeVisible()
		await choosePin(app, NEW_PIN)
		await expect(app.text(/^That activation code no longer works/)).toBeVisible()

		const activationCode = await activationCodeFor(sandbox, customer)
		await app.tap('Save PIN')
		await expect(app.text('Tries left before it stops working: 4')).toBeVisible()
		await app.fill('Activation code', activationCode)
		await app.tap('Save PIN')
		await expect(balance(app)).toBeVisible()
		await app.reopen({ pin: NEW_PIN })
	})

	test('a new customer is led to it, and keeps her activation code if the text expires', async ({
		app,
		sandbox,
		page,
	}) => {
		const person = { idempotencyKey: crypto.randomUUID(), name: 'Nueva Clienta', phone: randomPhone() }
		const { body: customer } = await core(sandbox).post('/core/customers', person)
		await page.goto(sandbox.url)
		await app.passCode(customer)
		await app.typePin()
		await app.fill('Activation code', await activationCodeFor(sandbox, customer))
		await sandbox.advanceClock(301)
		await choosePin(app, NEW_PIN)

		await expect(app.text('That code is wrong or has expired')).toBeVisible()
		await app.fill('Code', await sandbox.codeAfter(customer.phone, () => app.tap('Ask for the code again')))
		await choosePin(app, NEW_PIN)
		await expect(app.heading('Hello, Nueva')).toBeVisible()
	})
})
