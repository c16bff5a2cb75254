import assert from 'node:assert/strict'
import { beforeEach, test } from 'node:test'
import { bodyOf, httpClient, randomPhone, verdict } from '../../../tests/support/client.js'
import { advanceToMorning, deskClient } from '../../../tests/support/desk.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { EXAMPLE_ADVISOR, EXAMPLE_CORE } from '../../modes/sandbox/examples/staff.js'
import { addStaff } from '../staff/credentials.js'

const sandbox = await startTestSandbox()
const COLLEAGUE = { role: 'advisor', username: 'pablo', name: 'Pablo Ríos', secret: 'example-password' }
await addStaff(sandbox.context.db, { ...COLLEAGUE, now: new Date() })

let elena, pablo
beforeEach(async () => {
	await advanceToMorning(sandbox)
	elena = await deskClient(sandbox.url)
	pablo = await deskClient(sandbox.url, COLLEAGUE)
})

const minutes = count => sandbox.advanceClock(count * 60)
const ask = async (customer, more) =>
	bodyOf(
		await (customer ?? (await sandbox.customer())).post('/support-requests', {
			kind: 'callback',
			channel: 'app',
			...more,
		}),
	)
const shown = async ({ id }, list = 'callbacks') =>
	(await elena.queue())[list].items.find(item => item.id === id)
const settle = async (request, outcome) => {
	bodyOf(await elena.act(request, 'claimed'))
	bodyOf(await elena.act(request, outcome))
}

test("only an advisor's own password signs in, and only a desk token opens the desk", async () => {
	const signIn = (username, password) => sandbox.post('/desk/api/sign-in', { username, password })
	assert.equal(verdict(await signIn(' Asesora ', `${EXAMPLE_ADVISOR.secret}\n`)), '200')
	assert.equal(verdict(await signIn('asesora', COLLEAGUE.secret)), '401 wrong_password')
	assert.equal(verdict(await signIn('core', EXAMPLE_CORE.secret)), '401 wrong_password')

	const customer = await sandbox.customer()
	const request = await ask(customer)
	for (const token of [undefined, customer.token, EXAMPLE_CORE.secret]) {
		const caller = httpClient(sandbox.url, token)
		assert.equal(verdict(await caller.get('/desk/api/queue')), '401 unauthorized')
		const claim = await caller.post(`/desk/api/requests/${request.id}/actions`, { action: 'claimed' })
		assert.equal(verdict(claim), '401 unauthorized')
	}
	assert.equal(verdict(await elena.get('/accounts')), '401 unauthorized')
})

test('a desk token ends on signing out, and after a shift', async () => {
	bodyOf(await pablo.post('/desk/api/sign-out'))
	assert.equal(verdict(await pablo.get('/desk/api/queue')), '401 unauthorized')
	await minutes(12 * 60)
	assert.equal(verdict(await elena.get('/desk/api/queue')), '401 unauthorized')
})

test('callbacks come by due time, flagged at 20 minutes and when late', async () => {
	const requests = []
	for (const wait of [11, 1, 19]) {
		requests.push(await ask())
		await minutes(wait)
	}
	assert.deepEqual(
		(await elena.queue()).callbacks.items.slice(-3).map(({ id, flag }) => [id, flag]),
		['late', 'urgent', null].map((flag, at) => [requests[at].id, flag]),
	)
})

test('a callback shows who asked and her payment, and an unknown number shows no customer', async () => {
	const customer = await sandbox.customer()
	const paid = bodyOf(await customer.pay())
	const { name, phone, topic, payment } = await shown(await ask(customer, { operationId: paid.id }))
	assert.deepEqual([name, phone, topic], [customer.name, `+52${customer.phone}`, 'payment'])
	assert.deepEqual([payment.reference, payment.amountCents], [paid.reference, 100_00])

	const from = randomPhone()
	await sandbox.post('/sandbox/sms', { id: '1', from, text: 'ayuda me robaron' })
	const texted = (await elena.queue()).callbacks.items.at(-1)
	assert.deepEqual([texted.name, texted.phone, texted.message], [null, `+52${from}`, 'ayuda me robaron'])
})

test('of two advisors who claim at once one gets it, and only that one can record its outcome', async () => {
	const request = await ask()
	assert.equal(verdict(await elena.act(request, 'contacted')), '409 not_claimed')
	const answers = await Promise.all([elena, pablo].map(advisor => advisor.act(request, 'claimed')))
	assert.deepEqual(answers.map(verdict).sort(), ['200', '409 already_claimed'])
	const loser = answers[0].status === 200 ? pablo : elena
	assert.equal(verdict(await loser.act(request, 'closed')), '409 already_claimed')
})

test('a claim lapses, and still serves its advisor until another takes it', async () => {
	const [abandoned, longCall] = [await ask(), await ask()]
	for (const request of [abandoned, longCall]) bodyOf(await elena.act(request, 'claimed'))
	await minutes(11)
	bodyOf(await pablo.act(abandoned, 'claimed'))
	assert.equal(verdict(await elena.act(abandoned, 'contacted')), '409 already_claimed')
	assert.equal(verdict(await elena.act(longCall, 'contacted')), '200')
})

test('no answer leaves it open, contacted allows a new one, and each action is recorded once', async () => {
	const customer = await sandbox.customer()
	const request = await ask(customer)
	for (const action of ['claimed', 'claimed', 'no_answer', 'no_answer'])
		bodyOf(await pablo.act(request, action))
	const tried = await ask(customer)
	assert.deepEqual({ ...tried, lastTriedAt: null }, request)

	await settle(request, 'contacted')
	const { actions, status } = await shown(request, 'ended')
	assert.equal(status, 'contacted')
	assert.deepEqual(
		actions.map(({ advisorName, action }) => `${advisorName} ${action}`),
		['Pablo Ríos claimed', 'Pablo Ríos no_answer', 'Elena Castro claimed', 'Elena Castro contacted'],
	)
	assert.equal(actions[1].at, tried.lastTriedAt)
	assert.notEqual((await ask(customer)).id, request.id)
})

test('a request that she cancelled takes no outcome', async () => {
	const customer = await sandbox.customer()
	const request = await ask(customer)
	bodyOf(await elena.act(request, 'claimed'))
	bodyOf(await customer.post(`/support-requests/${request.id}/cancel`))
	assert.equal(verdict(await elena.act(request, 'contacted')), '409 request_ended')
})

test("today's share counts those contacted in time against those that ran late", async () => {
	const [prompt, slow, dismissed] = [await ask(), await ask(), await ask(), await ask()]
	await settle(prompt, 'contacted')
	await settle(dismissed, 'closed')
	assert.deepEqual((await elena.queue()).today, { inTime: 1, late: 0 })
	await minutes(31)
	await settle(slow, 'contacted')
	await ask()
	assert.deepEqual((await elena.queue()).today, { inTime: 1, late: 2 })
})

test('deletion requests have their own list, and can only be closed', async () => {
	const request = await ask(undefined, { kind: 'data_deletion' })
	await minutes(60)
	assert.equal(await shown(request), undefined)
	assert.equal((await shown(request, 'deletions')).flag, null)
	bodyOf(await elena.act(request, 'claimed'))
	assert.equal(verdict(await elena.act(request, 'contacted')), '422 not_a_callback')
	bodyOf(await elena.act(request, 'closed'))
	assert.equal(await shown(request, 'deletions'), undefined)
})
