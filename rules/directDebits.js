import { parseDate } from './calendar.js'
import { spendingProblem } from './limits.js'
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

/** Reads her contract's reference. A number loses its grouping; one with letters stays as written. */
export const parseDebitReference = text => {
	const key = referenceKey(text)
	return textParser(40)(/^\d*$/.test(key) ? key : text)
}

/** Reads the first day on which a creditor may charge. */
export const parseStartDate = (text, today) => {
	const date = parseDate(text)
	return date.value < today ? { problem: 'date_past' } : date
}

/** Why a charge is rejected, or undefined. Exactly the maximum passes, and the daily limit does not apply. */
export const chargeRejection = (debit, { amountCents, today, canPay, fundsCents }) => {
	if (debit.status !== 'active') return 'not_active'
	if (today < debit.startDate) return 'before_start_date'
	if (amountCents > debit.maxCents) return 'above_maximum'
	if (!canPay) return 'account_cannot_pay'
	return spendingProblem({ amountCents, fundsCents })
}
