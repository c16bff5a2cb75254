import { MINUTE_MS } from '../../../rules/calendar.js'

// Under the outbox's retry interval, so that a text is never being handed over twice at once.
const TIMEOUT_MS = 10_000

/**
 * The `smsGateway` of a bank whose texts go through Kannel. `url` is the address of smsbox's sendsms
 * port, with or without `/cgi-bin/sendsms`.
 */
export const createKannelGateway = ({ url, username, password, shortCode, timeoutMs = TIMEOUT_MS }) => {
	const endpoint = new URL(url)
	if (endpoint.pathname === '/') endpoint.pathname = '/cgi-bin/sendsms'

	return {
		send: async ({ phone, body, validMs, urgent }) => {
			// Kannel counts in whole minutes. Rounding up could deliver a code that no longer works.
			const validity = Math.floor(validMs / MINUTE_MS)
			if (validity < 1) return

			const query = new URLSearchParams({
				username,
				password,
				from: shortCode,
				to: `+52${phone}`,
				text: body,
				validity,
				priority: urgent ? 3 : 0,
			})
			const response = await fetch(new URL(`?${query}`, endpoint), {
				redirect: 'error',
				signal: AbortSignal.timeout(timeoutMs),
			})
			await response.body?.cancel()
			if (response.status !== 202) throw new Error(`Kannel refused a text with status ${response.status}`)
		},
	}
}
