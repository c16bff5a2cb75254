import rateLimit from '@fastify/rate-limit'
import { bearerToken } from '../../api/http/caller.js'
import { rateLimited } from '../../api/http/errors.js'
import { digest } from '../../platform/secrets.js'

const MINUTE_MS = 60_000
const MOST_CALLERS = 100_000

// Phones read a refusal of /health as being offline. Kannel and the switch prove themselves without
// a query, and a refusal there would hold up a call for help or a payment's result.
const isExempt = url => url === '/health' || url?.startsWith('/sms/') || url?.startsWith('/switch/')

/** Limits requests a minute, counted in this process, before any of them reaches the database. */
export const addRateLimits = async (app, { perAddress, perCustomer, signIn }) => {
	await app.register(rateLimit, { global: false })
	const limitOf = (max, options) =>
		app.createRateLimit({ max, timeWindow: MINUTE_MS, cache: MOST_CALLERS, ...options })
	const byAddress = limitOf(perAddress)
	const bySignInAddress = limitOf(signIn)
	// A customer holds one token at a time, so her token stands for her.
	const byCustomer = limitOf(perCustomer, { keyGenerator: request => digest(bearerToken(request)) })

	const narrowerLimit = ({ method, schema }) => {
		if (schema?.security) return schema.security[0].customer && byCustomer
		return method === 'POST' && bySignInAddress
	}

	app.addHook('onRequest', async (request, reply) => {
		const route = request.routeOptions
		if (isExempt(route.url)) return
		// The narrower first, so that one runaway phone does not use up the address that she shares.
		for (const limit of [narrowerLimit(route), byAddress]) {
			const count = limit && (await limit(request))
			if (!count?.isExceeded) continue
			reply.header('retry-after', count.ttlInSeconds)
			throw rateLimited()
		}
	})
}
