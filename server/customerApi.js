import { openingRoutes } from './accounts/openingRoutes.js'
import { accountRoutes } from './accounts/routes.js'
import { sessionRoutes } from './auth/routes.js'
import { authenticate, bearerToken } from './auth/session.js'
import { catalogRoutes } from './catalog/routes.js'
import { profileRoutes } from './customers/routes.js'
import { debitRoutes } from './debits/routes.js'
import { loanRoutes } from './loans/routes.js'
import { operationRoutes } from './operations/routes.js'
import { payeeRoutes } from './payees/routes.js'
import { payrollRoutes } from './payroll/routes.js'
import { pocketRoutes } from './pockets/routes.js'
import { pointRoutes } from './points/routes.js'
import { supportRoutes } from './support/routes.js'

const ROUTES = [
	accountRoutes,
	catalogRoutes,
	debitRoutes,
	loanRoutes,
	openingRoutes,
	operationRoutes,
	payeeRoutes,
	payrollRoutes,
	pocketRoutes,
	pointRoutes,
	profileRoutes,
	sessionRoutes,
	supportRoutes,
]

// What no schema has checked must not reach a handler: every write looks for a `pin` in the body.
const dropBody = async request => {
	request.body = undefined
}

/** Every route that needs a customer's token. Each gets `request.token` and `request.customer`. */
export const customerApi = async (app, { bank }) => {
	app.decorateRequest('token')
	app.decorateRequest('customer')
	app.addHook('onRoute', route => {
		route.schema.security = [{ customer: [] }]
		if (!route.schema.body) route.preValidation = [route.preValidation ?? [], dropBody].flat()
	})
	app.addHook('onRequest', async request => {
		request.token = bearerToken(request)
		// A payment's token is checked in its batch, under the lock, which saves it a query.
		if (!request.routeOptions.config.checksOwnToken)
			request.customer = await authenticate(bank, request.token)
	})
	for (const routes of ROUTES) app.register(routes, { bank })
}
