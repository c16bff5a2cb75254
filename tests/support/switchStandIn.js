import { createHmac } from 'node:crypto'
import { json } from 'node:stream/consumers'
import { startStandInServer } from './standInServer.js'

/** Ways for the stand-in to treat a call. Each gets `act()`, which does the work and gives the answer. */
export const LINKS = {
	sound: ({ act, answer }) => answer(...act()),
	dropsRequests: ({ hangUp }) => hangUp(),
	dropsReplies: ({ act, hangUp }) => {
		act()
		hangUp()
	},
	/** Acts at once, and holds its answer, as it stood then, until `released` resolves. */
	slowUntil:
		released =>
		async ({ act, answer }) => {
			const reply = act()
			await released
			answer(...reply)
		},
}

/**
 * A stand-in for a payment switch, written from docs/switch-protocol.md and sharing no code with the
 * connector. A test sets `link`, `outcome` (for new orders) and `bills`, and reads `orders`.
 */
export const startSwitchStandIn = async ({ token, noticeSecret }) => {
	const state = { link: LINKS.sound, outcome: { status: 'completed' }, orders: new Map(), bills: new Map() }

	const act = ({ method, url, headers }, order) => {
		if (headers.authorization !== `Bearer ${token}`) return [401, {}]
		const [, resource, id, reference] = url.split('/').map(decodeURIComponent)
		if (resource === 'bills') {
			const amountCents = state.bills.get(`${id}:${reference}`)
			return amountCents === undefined ? [404, { code: 'unknown_reference' }] : [200, { amountCents }]
		}
		if (method === 'PUT' && !state.orders.has(id)) state.orders.set(id, { order, report: state.outcome })
		const known = state.orders.get(id)
		return known ? [200, { id, ...known.report }] : [404, { code: 'unknown_order' }]
	}

	const server = await startStandInServer(async (request, response) => {
		const order = request.method === 'PUT' && (await json(request).catch(() => undefined))
		if (order === undefined) return
		await state.link({
			act: () => act(request, order),
			answer: (status, body, headers) => response.writeHead(status, headers).end(JSON.stringify(body)),
			hangUp: () => response.destroy(),
		})
	})

	/** Sends a signed notice to a bank. The options spoil it. */
	const notify = (bankUrl, report, { secret = noticeSecret, ageSeconds = 0, sent = report } = {}) => {
		const timestamp = Math.floor(Date.now() / 1000) - ageSeconds
		const signature = createHmac('sha256', secret)
			.update(`${timestamp}.${JSON.stringify(report)}`)
			.digest('hex')
		return fetch(`${bankUrl}/switch/notices`, {
			method: 'POST',
			headers: {
				'content-type': 'application/json',
				'switch-timestamp': timestamp,
				'switch-signature': signature,
			},
			body: JSON.stringify(sent),
		}).then(async response => ({ status: response.status, body: await response.json() }))
	}

	return Object.assign(state, server, { notify })
}
