import { maskNumber } from '../../rules/destinations'
import { formatPhone } from '../../rules/phone'
import { i18n } from '../i18n'

// A party is who pays or is paid, as the review and the receipt show it: `{name, detail?}`.

export const TYPE_ICONS = {
	transfer_internal: 'paper-plane',
	transfer_interbank: 'paper-plane',
	credit_payment: 'hand-holding-dollar',
	bill: 'file-invoice-dollar',
	airtime: 'mobile-screen',
	donation: 'heart',
	pocket_move: 'piggy-bank',
	deposit: 'arrow-down',
	direct_debit: 'repeat',
	return: 'rotate-left',
}

/** Joins the parts of a detail line, leaving out the empty ones. */
export const details = (...parts) => parts.filter(Boolean).join(' · ')

/** A product's name in her language, if it is one of the usual ones. */
export const productName = name => i18n.t('accounts.products', { returnObjects: true })[name] ?? name

export const accountParty = account => ({
	name: productName(account.productName),
	detail: account.maskedNumber,
})

/** Holder, bank and last four digits: the check digit alone misses some swapped digits. */
export const bankDetail = ({ holderName, bankName, last4 }) =>
	details(
		holderName,
		last4 ? `${bankName ?? ''} ${maskNumber(last4).replace(' ', '\u00a0')}`.trim() : bankName,
	)

/** `from` and `to` for an operation. A move out of a pocket goes the other way. */
export const partiesOf = (operation, account) => {
	const { type, recipient, phone, direction } = operation
	const source = account && accountParty(account)
	const name = type === 'credit_payment' ? productName(recipient.name) : recipient.name
	const other = phone ? { name: formatPhone(phone), detail: name } : { name, detail: bankDetail(recipient) }
	return direction === 'out' ? { from: other, to: source } : { from: source, to: other }
}
