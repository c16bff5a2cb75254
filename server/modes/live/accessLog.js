const PROBES = new Set(['/health', '/ready'])

/**
 * Logs one line for each answer. It names the route's pattern and never the URL, since phone
 * numbers, bill references and customers' whereabouts travel in query strings.
 */
export const addAccessLog = app =>
	app.addHook('onResponse', (request, reply, done) => {
		const route = request.routeOptions.url
		const status = reply.statusCode
		if (status !== 200 || !PROBES.has(route)) {
			const ms = Math.round(reply.elapsedTime)
			request.log.info({ method: request.method, route, status, ms, address: request.ip }, 'answered')
		}
		done()
	})
