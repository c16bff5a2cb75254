import { expect } from '@playwright/test'

/** The steps that get a customer into the app, in either language. */
export const sessionSteps = (app, sandbox) => {
	const { page } = app
	const atHome = () => expect(app.heading(/^(Hello|Hola),/)).toBeVisible()

	/** From Welcome to the PIN boxes. */
	const passCode = async ({ phone }) => {
		await app.fill(/^(Phone or|Celular o)/, phone)
		const code = await sandbox.codeAfter(phone, () => app.tap(/^Continu/))
		await app.fill(/^(Code|Código)$/, code)
	}

	return {
		passCode,

		/** Signs in through the screens. Returns the customer with an API client that shares the app's token. */
		signIn: async customer => {
			if (!page.url().startsWith(sandbox.url)) await page.goto(sandbox.url)
			await passCode(customer)
			const verified = page.waitForResponse('**/auth/verify')
			await app.typePin(customer.pin)
			const { token } = await (await verified).json()
			await atHome()
			app.taps = 0
			return sandbox.withToken(customer, token)
		},

		/** Kills the app and starts it again, as far as the bank's screens. */
		reopen: async () => {
			await page.reload()
		},
	}
}
