import { ReceiptScreen } from '../payments/ReceiptScreen'
import { ReviewScreen } from '../payments/ReviewScreen'
import { UnconfirmedScreen } from '../payments/UnconfirmedScreen'
import { ROUTES } from '../routes'
import { PayeeFormScreen } from '../screens/payees/PayeeFormScreen'
import { PayeesScreen } from '../screens/payees/PayeesScreen'
import { PRODUCT_SCREENS } from '../screens/products'
import { PROFILE_SCREENS } from '../screens/profile'
import { RecipientScreen } from '../screens/transfer/RecipientScreen'
import { TransferAmountScreen } from '../screens/transfer/TransferAmountScreen'
import { Tabs } from './Tabs'

/** The screens of a signed-in customer, starting with the first. */
export const BANK_SCREENS = {
	[ROUTES.TABS]: Tabs,
	[ROUTES.TRANSFER]: RecipientScreen,
	[ROUTES.TRANSFER_AMOUNT]: TransferAmountScreen,
	[ROUTES.REVIEW]: ReviewScreen,
	[ROUTES.UNCONFIRMED]: UnconfirmedScreen,
	[ROUTES.RECEIPT]: ReceiptScreen,
	[ROUTES.PAYEES]: PayeesScreen,
	[ROUTES.PAYEE_FORM]: PayeeFormScreen,
	...PRODUCT_SCREENS,
	...PROFILE_SCREENS,
}
