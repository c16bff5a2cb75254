import { ROUTES } from '../../routes'
import { DirectDebitScreen } from '../debits/DirectDebitScreen'
import { DirectDebitsScreen } from '../debits/DirectDebitsScreen'
import { NewDirectDebitScreen } from '../debits/NewDirectDebitScreen'
import { FinderScreen } from '../finder/FinderScreen'
import { OpenAccountScreen } from '../openAccount/OpenAccountScreen'
import { PayrollScreen } from '../payroll/PayrollScreen'

export const PRODUCT_SCREENS = {
	[ROUTES.DIRECT_DEBITS]: DirectDebitsScreen,
	[ROUTES.DIRECT_DEBIT]: DirectDebitScreen,
	[ROUTES.NEW_DIRECT_DEBIT]: NewDirectDebitScreen,
	[ROUTES.PAYROLL]: PayrollScreen,
	[ROUTES.OPEN_ACCOUNT]: OpenAccountScreen,
	[ROUTES.FINDER]: FinderScreen,
}
