import AxeBuilder from '@axe-core/playwright'
import { formatPhone } from '../../rules/phone.js'
import { bodyOf, randomPhone } from '../support/client.js'
import { openDesk } from './support/desk.js'
import { expect, test } from './support/test.js'

const textFromStranger = async (sandbox, text) => {
	const from = randomPhone()
	bodyOf(await sandbox.post('/sandbox/sms', { id: from, from, text }))
	return formatPhone(from)
}

test("a stranger's text shows as text, marked unidentified", async ({ sandbox, browser }) => {
	const text = 'ayuda <img src=x onerror="alert(1)"> <b>{name}</b> $&'
	const desk = await openDesk(browser, sandbox)
	await desk.signIn()
	const card = desk.request(await textFromStranger(sandbox, text))
	await expect(card.getByRole('blockquote')).toHaveText(text)
	await expect(card.getByRole('heading')).toHaveText('Unidentified number')
	await expect(card).toContainText('A text proves no identity')
	expect(desk.problems).toEqual([])
	await desk.close()
})

test('a double click on Claim only claims, and closing asks first', async ({ sandbox, browser }) => {
	const desk = await openDesk(browser, sandbox)
	await desk.signIn()
	const card = desk.request(await textFromStranger(sandbox, 'AYUDA'))
	await card.getByRole('button', { name: 'Claim' }).dblclick({ delay: 200 })
	await expect(card).toContainText('Yours until')

	await desk.press('Close', card)
	await desk.page.reload()
	await expect(card).toContainText('Yours until')
	desk.page.once('dialog', question => question.accept())
	await desk.press('Close', card)
	await expect(card).toBeHidden()

	await desk.press('Recently ended')
	await card.getByText('History').click()
	await expect(card.getByText('Closed · Elena Castro')).toBeVisible()
	await desk.close()
})

test('deletion requests have their own list', async ({ sandbox, browser }) => {
	const customer = await sandbox.customer()
	const { reference } = bodyOf(await customer.post('/support-requests', { kind: 'data_deletion' }))
	const desk = await openDesk(browser, sandbox)
	await desk.signIn()
	await expect(desk.page.getByText('Elena Castro').first()).toBeVisible()
	await expect(desk.request(reference)).toBeHidden()
	await desk.press('Deletion requests')
	await expect(desk.request(reference).getByRole('timer')).toHaveText('19 d')
	await desk.close()
})

test('the desk says when it is out of date, and when its session has ended', async ({ sandbox, browser }) => {
	const desk = await openDesk(browser, sandbox)
	await desk.signIn('wrong')
	await expect(desk.page.getByText('That username or password is wrong')).toBeVisible()
	await desk.signIn()
	await expect(desk.page.getByText('Elena Castro').first()).toBeVisible()

	const warning = desk.page.getByText('The server is not answering')
	await desk.page.context().setOffline(true)
	await expect(warning).toBeVisible()
	await desk.page.context().setOffline(false)
	await expect(warning).toBeHidden()

	await sandbox.advanceClock(13 * 3600)
	await expect(desk.page.getByText('Your session has ended')).toBeVisible()
	await desk.close()
})

for (const [locale, colorScheme, width, title] of [
	['es-MX', 'light', 1200, 'Mesa de asesores'],
	['en-US', 'dark', 320, 'Advisor desk'],
]) {
	test(`the desk passes axe in ${locale}, ${colorScheme}, ${width} wide`, async ({ sandbox, browser }) => {
		const desk = await openDesk(browser, sandbox, { locale, colorScheme, viewport: { width, height: 800 } })
		const violations = async () => (await new AxeBuilder({ page: desk.page }).analyze()).violations
		await expect(desk.page.getByRole('heading', { name: title })).toBeVisible()
		expect(await violations()).toEqual([])

		let newest
		for (const minutes of [10, 21, 0]) {
			newest = await textFromStranger(sandbox, `ayuda ${'x'.repeat(300)}`)
			await sandbox.advanceClock(minutes * 60)
		}
		await desk.signIn()
		await desk.press(/Claim|Tomar/, desk.request(newest))
		await expect(desk.request(newest).getByRole('button')).toHaveCount(4)
		expect(await violations()).toEqual([])
		expect(await desk.page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(width)
		await desk.close()
	})
}
