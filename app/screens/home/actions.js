import { TYPE_ICONS } from '../../payments'
import { ROUTES } from '../../routes'

/** The five quick actions. Each `name` is a key of the `actions` strings. */
export const QUICK_ACTIONS = [
	{ name: 'transfer', icon: TYPE_ICONS.transfer_internal, route: ROUTES.TRANSFER },
	{ name: 'payCredit', icon: TYPE_ICONS.credit_payment, route: ROUTES.PAY_CREDIT },
	{ name: 'payServices', icon: TYPE_ICONS.bill, route: ROUTES.BILLERS },
	{ name: 'airtime', icon: TYPE_ICONS.airtime, route: ROUTES.AIRTIME },
	{ name: 'pockets', icon: TYPE_ICONS.pocket_move, route: ROUTES.POCKETS },
]
