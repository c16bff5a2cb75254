export { accountParty, bankDetail, details, partiesOf, productName, TYPE_ICONS } from './labels'
export { affordable, amountWithin, SourceField, useSource, useStartReview } from './source'
export { UnconfirmedReminder } from './UnconfirmedReminder'
export { useMoneyActions } from './useMoneyActions'
