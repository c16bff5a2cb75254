import { ReceiptScreen } from '../payments/ReceiptScreen'
import { ReviewScreen } from '../payments/ReviewScreen'
import { UnconfirmedScreen } from '../payments/UnconfirmedScreen'
import { ROUTES } from '../routes'
import { AccountScreen } from '../screens/accounts/AccountScreen'
import { HistoryScreen } from '../screens/accounts/HistoryScreen'
import { InsuranceScreen } from '../screens/accounts/InsuranceScreen'
import { AirtimeAmountScreen } from '../screens/airtime/AirtimeAmountScreen'
import { AirtimeScreen } from '../screens/airtime/AirtimeScreen'
import { ContactsScreen } from '../screens/airtime/ContactsScreen'
import { BillAmountScreen } from '../screens/bills/BillAmountScreen'
import { BillersScreen } from '../screens/bills/BillersScreen'
import { BillReferenceScreen } from '../screens/bills/BillReferenceScreen'
import { CreditScreen } from '../screens/credit/CreditScreen'
import { PayCreditScreen } from '../screens/credit/PayCreditScreen'
import { DonateScreen } from '../screens/donate/DonateScreen'
import { PayeeFormScreen } from '../screens/payees/PayeeFormScreen'
import { PayeesScreen } from '../screens/payees/PayeesScreen'
import { NewPocketScreen } from '../screens/pockets/NewPocketScreen'
import { PocketMoveScreen } from '../screens/pockets/PocketMoveScreen'
import { PocketScreen } from '../screens/pockets/PocketScreen'
import { PocketsScreen } from '../screens/pockets/PocketsScreen'
import { PRODUCT_SCREENS } from '../screens/products'
import { PROFILE_SCREENS } from '../screens/profile'
import { RecipientScreen } from '../screens/transfer/RecipientScreen'
import { TransferAmountScreen } from '../screens/transfer/TransferAmountScreen'
import { Tabs } from './Tabs'

/** The screens of a signed-in customer, starting with the first. */
export const BANK_SCREENS = {
	[ROUTES.TABS]: Tabs,
	[ROUTES.ACCOUNT]: AccountScreen,
	[ROUTES.INSURANCE]: InsuranceScreen,
	[ROUTES.CREDIT]: CreditScreen,
	[ROUTES.TRANSFER]: RecipientScreen,
	[ROUTES.TRANSFER_AMOUNT]: TransferAmountScreen,
	[ROUTES.PAY_CREDIT]: PayCreditScreen,
	[ROUTES.BILLERS]: BillersScreen,
	[ROUTES.BILL_REFERENCE]: BillReferenceScreen,
	[ROUTES.BILL_AMOUNT]: BillAmountScreen,
	[ROUTES.AIRTIME]: AirtimeScreen,
	[ROUTES.CONTACTS]: ContactsScreen,
	[ROUTES.AIRTIME_AMOUNT]: AirtimeAmountScreen,
	[ROUTES.DONATE]: DonateScreen,
	[ROUTES.POCKETS]: PocketsScreen,
	[ROUTES.POCKET]: PocketScreen,
	[ROUTES.NEW_POCKET]: NewPocketScreen,
	[ROUTES.POCKET_MOVE]: PocketMoveScreen,
	[ROUTES.REVIEW]: ReviewScreen,
	[ROUTES.UNCONFIRMED]: UnconfirmedScreen,
	[ROUTES.RECEIPT]: ReceiptScreen,
	[ROUTES.HISTORY]: HistoryScreen,
	[ROUTES.PAYEES]: PayeesScreen,
	[ROUTES.PAYEE_FORM]: PayeeFormScreen,
	...PRODUCT_SCREENS,
	...PROFILE_SCREENS,
}
