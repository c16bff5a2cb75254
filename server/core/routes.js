import { bearerToken } from '../auth/session.js'
import { unauthorized } from '../http/refusal.js'
import { findStaff } from '../staff/credentials.js'
import { accessRoutes } from './accessRoutes.js'
import { accountRoutes } from './accountRoutes.js'
import { catalogRoutes } from './catalogRoutes.js'
import { customerRoutes } from './customerRoutes.js'
import { debitRoutes } from './debitRoutes.js'
import { payrollRoutes } from './payrollRoutes.js'

// Catalogues and loan schedules outgrow a customer's 16 kB. No body is read before the secret is checked.
const BODY_LIMIT = 1024 * 1024

const ROUTES = [accessRoutes, accountRoutes, catalogRoutes, customerRoutes, debitRoutes, payrollRoutes]

/** The staff API for the bank's core system, under `/core`. */
export const coreRoutes = async (app, { bank }) => {
	app.addHook('onRoute', route => {
		route.schema.security = [{ core: [] }]
		route.bodyLimit = BODY_LIMIT
	})
	app.addHook('onRequest', async request => {
		if (!(await findStaff(bank.db, 'core', bearerToken(request)))) throw unauthorized()
	})
	for (const routes of ROUTES) app.register(routes, { bank, prefix: '/core' })
}
