import { EXAMPLE_ADVISOR } from '../../../server/modes/sandbox/examples/staff.js'

/** The advisor desk in a browser of its own. `problems` collects its errors and CSP violations. */
export const openDesk = async (browser, sandbox, options) => {
	const context = await browser.newContext({ viewport: { width: 1200, height: 800 }, ...options })
	const page = await context.newPage()
	const problems = []
	page.on('pageerror', error => problems.push(error.message))
	page.on(
		'console',
		message => /Content Security Policy/.test(message.text()) && problems.push(message.text()),
	)

	const signIn = async (password = EXAMPLE_ADVISOR.secret) => {
		await page.getByLabel(/^(Username|Usuario)/).fill(EXAMPLE_ADVISOR.username)
		await page.getByLabel(/^(Password|Contraseña)/).fill(password)
		await page.keyboard.press('Enter')
	}
	const request = words => page.getByRole('listitem').filter({ hasText: words })
	const press = (name, within = page) => within.getByRole('button', { name }).click()

	await page.goto(`${sandbox.url}/desk`)
	return { page, problems, signIn, request, press, close: () => context.close() }
}
