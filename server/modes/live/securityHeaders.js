// One fixed set, since every answer carries it: it costs no work per request and little of her data.
const HEADERS = {
	'strict-transport-security': 'max-age=31536000',
	'content-security-policy':
		"default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
	'x-content-type-options': 'nosniff',
	'referrer-policy': 'no-referrer',
}

/** Puts the security headers on every answer. A route may replace one with a stricter one. */
export const addSecurityHeaders = app =>
	app.addHook('onRequest', (request, reply, done) => {
		reply.headers(HEADERS)
		done()
	})
