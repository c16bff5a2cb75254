import { expect } from '@playwright/test'
import { PIN } from '../../support/client.js'
import { sessionSteps } from './session.js'

const startingWith = text => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)

/** The app as a customer handles it. Names are those that a screen reader says, and match from their start. */
export const appOn = (page, sandbox) => {
	const byRole = role => name =>
		page.getByRole(role, { name: typeof name === 'string' ? startingWith(name) : name })
	const press = async control => {
		app.taps++
		await control.click()
	}

	const app = {
		page,
		taps: 0,
		button: byRole('button'),
		heading: byRole('heading'),
		field: name => byRole('textbox')(name).or(byRole('searchbox')(name)),
		option: byRole('radio'),
		text: text => page.locator('body > :not(#panel)').getByText(text).filter({ visible: true }),

		/** A label with its value, as on the review and the receipt. */
		fact: (label, value) => byRole('group')(`${label}, ${value}`),

		tap: name => press(app.button(name)),
		tab: name => press(byRole('tab')(name)),
		choose: name => press(app.option(name)),
		fill: (name, text) => app.field(name).fill(text),
		typePin: (pin = PIN, label = /^(PIN|NIP)$/) => page.getByLabel(label).filter({ visible: true }).fill(pin),

		/** Turns the wheel until something is on the page. */
		scrollTo: locator =>
			expect(async () => {
				if (await locator.count()) return
				await page.mouse.move(8, page.viewportSize().height / 2)
				await page.mouse.wheel(0, 300)
				await expect(locator).toBeVisible({ timeout: 100 })
			}).toPass({ intervals: [50], timeout: 30_000 }),

		/** From the review to the receipt. */
		confirm: async pin => {
			await app.tap('Confirm')
			await app.typePin(pin)
		},
	}
	return Object.assign(app, sessionSteps(app, sandbox))
}
