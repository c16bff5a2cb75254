import { withoutSeparators } from './text.js'

export const BILLER_CATEGORIES = ['electricity', 'phone', 'cable_tv', 'water', 'gas', 'others']

/**
 * Reads a bill's reference, typed or scanned. A barcode also carries a date and an amount, so a
 * biller's `referenceRegex` captures the short, stable part, and only that is kept.
 */
export const parseReference = (biller, text) => {
	const typed = withoutSeparators(text).toUpperCase()
	if (!typed) return { problem: 'required' }
	const match = new RegExp(`^(?:${biller.referenceRegex})$`).exec(typed)
	return match ? { value: match.slice(1).find(Boolean) ?? typed } : { problem: 'reference_invalid' }
}

/** Whether a biller's references can hold more than digits, and so need the full keyboard. */
export const takesLetters = biller => /[A-Za-z.]/.test(biller.referenceRegex.replaceAll('\\d', ''))
