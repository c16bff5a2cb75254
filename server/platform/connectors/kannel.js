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
		send: async ({ phone, body }) => {
			const query = new URLSearchParams({
				username,
				password,
				from: shortCode,
				to: `+52${phone}`,
				text: body,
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
