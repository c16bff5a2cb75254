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

	const lockScreen = () => app.heading(/^(Welcome back|Qué gusto verte),/)

	/** From the lock screen to whatever lies beneath it, online or offline. */
	const unlock = async customer => {
		await expect(lockScreen()).toBeVisible()
		await app.typePin(customer?.pin)
		await expect(lockScreen()).toBeHidden()
	}

	const setVisibility = value =>
		page.evaluate(value => {
			Object.defineProperty(document, 'visibilityState', { value, configurable: true })
			document.dispatchEvent(new Event('visibilitychange'))
		}, value)

	return {
		passCode,
		lockScreen,
		unlock,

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

		/** Waits until the copy that the phone keeps of her data holds `text`, and returns that copy. */
		untilKept: async (customer, text) => {
			const read = () => page.evaluate(id => localStorage.getItem(`cache:${id}`), customer.id)
			await expect.poll(read).toContain(text)
			return read()
		},

		/** Kills the app and starts it again, as far as the bank's screens. */
		reopen: async customer => {
			await page.reload()
			await unlock(customer)
		},

		/** Leaves the app in the background while the phone's clock moves by `minutes`, and comes back. */
		leaveFor: async minutes => {
			await setVisibility('hidden')
			await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000)
			await setVisibility('visible')
		},

		/** From any tab to Welcome. */
		signOut: async () => {
			await app.tab(/^(Profile|Perfil)/)
			await app.tap(/^(Sign out|Cerrar sesión)/)
			await app.tap(/^(Yes|Sí),/)
			await expect(app.field(/^(Phone or|Celular o)/)).toBeVisible()
		},
	}
}
