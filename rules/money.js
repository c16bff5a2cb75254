import { visibleText } from './text.js'

/** The fee on every operation. The database refuses any other. */
export const FEE_CENTS = 0

/** The most that one amount can be. Sums of such amounts stay exact in a JavaScript number. */
export const MAX_CENTS = 999_999_999_99

const CURRENCY = /^(?:mxn?|m\.?n\.?)? ?\$? ?| ?(?:mxn|m\.?n\.?|pesos?|\$)$/gi
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/
// Thousands are grouped by one mark, and the decimal mark is a different one.
const GROUPED = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/
// "1.200" is 1,200 to some people and 1.20 to others.
const EXTRA_DECIMALS = /^\d*\.\d{3,}$/

/** Reads an amount in pesos as integer cents, without floating point. */
export const parseAmount = text => {
	const amount = visibleText(text).replace(CURRENCY, '')
	if (!amount) return { problem: 'amount_required' }
	if (/^[-−]/.test(amount)) return { problem: 'amount_not_positive' }
	if (EXTRA_DECIMALS.test(amount)) return { problem: 'amount_ambiguous' }

	const plain = PLAIN.exec(amount)
	const grouped = GROUPED.exec(amount)
	if (!(plain || grouped) || !/\d/.test(amount)) return { problem: 'amount_invalid' }

	const [pesos, decimals = ''] = plain ? [plain[1], plain[2]] : [grouped[1].replace(/\D/g, ''), grouped[3]]
	const value = Number(pesos + decimals.padEnd(2, '0'))
	if (value === 0) return { problem: 'amount_not_positive' }
	return value > MAX_CENTS ? { problem: 'amount_too_large' } : { value }
}

/** Cents as Mexico writes them in either language: `-$1,200.50`. */
export const formatPesos = cents => {
	const digits = String(Math.abs(cents)).padStart(3, '0')
	const pesos = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',')
	return `${cents < 0 ? '-' : ''}$${pesos}.${digits.slice(-2)}`
}
