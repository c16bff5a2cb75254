import { parseReference } from './bills.js'
import { addDays, parseDate } from './calendar.js'
import { spendingProblem } from './limits.js'
import { nameKey } from './order.js'
import { textParser, withoutSeparators } from './text.js'

export const DEBIT_STATUSES = ['active', 'suspended', 'cancelled']

/** Why a creditor's charge can be rejected, in the order in which it is checked. */
export const CHARGE_REJECTIONS = [
	'not_active',
	'before_start_date',
	'above_maximum',
	'account_cannot_pay',
	'insufficient_funds',
]

export const parseCreditorName = textParser(60)

/** The form in which references are compared: `ab-12` and `AB 12` are one contract. */
export const referenceKey = reference => withoutSeparators(reference).toUpperCase()

/** The catalogue's biller that a creditor's name stands for, ignoring case and accents, or undefined. */
export const billerNamed = (billers, creditorName) => {
	const wanted = nameKey(creditorName)
	return billers.find(({ name }) => nameKey(name) === wanted)
}

/**
 * Reads her contract's reference, which must fit the `biller` if the creditor is one. Any other creditor's
 * cannot be checked: a number loses its grouping, and one with letters stays as written.
 */
export const parseDebitReference = (text, biller) => {
	if (biller) return parseReference(biller, text)
	const key = referenceKey(text)
	return textParser(40)(/^\d*$/.test(key) ? key : text)
}

/** The last day on which a direct debit that is authorized today may start. */
export const lastStartDate = today => addDays(today, 365)

/** Reads the first day on which a creditor may charge. */
export const parseStartDate = (text, today) => {
	const date = parseDate(text)
	if (date.value < today) return { problem: 'date_past' }
	return date.value > lastStartDate(today) ? { problem: 'date_too_far' } : date
}

/** Why a charge is rejected, or undefined. Exactly the maximum passes, and the daily limit does not apply. */
export const chargeRejection = (debit, { amountCents, today, canPay, fundsCents }) => {
	if (debit.status !== 'active') return 'not_active'
	if (today < debit.startDate) return 'before_start_date'
	if (amountCents > debit.maxCents) return 'above_maximum'
	if (!canPay) return 'account_cannot_pay'
	return spendingProblem({ amountCents, fundsCents })
}
