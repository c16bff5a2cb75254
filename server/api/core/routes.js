import { findStaff } from '../../banking/staff/credentials.js'
import { unauthorized } from '../../platform/refusal.js'
import { bearerToken } from '../http/caller.js'
import { accessRoutes } from './access.js'
import { accountRoutes } from './accounts.js'
import { catalogRoutes } from './catalog.js'
import { customerRoutes } from './customers.js'
import { debitRoutes } from './debits.js'
import { payrollRoutes } from './payroll.js'

// Catalogues and loan schedules outgrow a customer's 16 kB. No body is read before the secret is checked.
const BODY_LIMIT = 1024 * 1024

const ROUTES = [accessRoutes, accountRoutes, catalogRoutes, customerRoutes, debitRoutes, payrollRoutes]

/** The staff API for the bank's core system, under `/core`. */
export const coreRoutes = async (app, { context }) => {
	app.addHook('onRoute', route => {
		route.schema.security = [{ core: [] }]
		route.bodyLimit = BODY_LIMIT
	})
	app.addHook('onRequest', async request => {
		if (!(await findStaff(context.db, 'core', bearerToken(request)))) throw unauthorized()
	})
	for (const routes of ROUTES) app.register(routes, { context, prefix: '/core' })
}
