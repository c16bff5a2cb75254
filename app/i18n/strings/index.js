import merge from 'lodash/merge'
import access from './access'
import accounts from './accounts'
import common from './common'
import help from './help'
import operations from './operations'
import payees from './payees'
import payments from './payments'
import problems from './problems'
import products from './products'
import profile from './profile'

/** Every string is `[Spanish, English]`, so neither can be left out. Each file adds its own `errors`. */
export const STRINGS = merge(
	{},
	common,
	problems,
	access,
	accounts,
	payments,
	operations,
	payees,
	help,
	profile,
	products,
)
