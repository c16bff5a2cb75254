export { ContinueFooter } from './ContinueFooter'
export {
	accountParty,
	amountOption,
	bankDetail,
	details,
	productName,
	recipientOf,
	STATUS_LOOKS,
	TYPE_ICONS,
} from './labels'
export { affordable, amountWithin, SourceField, useSource, useStartReview } from './source'
export { PaymentReminders } from './PaymentReminders'
export { useMoneyActions } from './useMoneyActions'
