import memoize from 'lodash/memoize.js'
import times from 'lodash/times.js'
import { RE2JS } from 're2js'
import { withoutSeparators } from './text.js'

export const BILLER_CATEGORIES = ['electricity', 'phone', 'cable_tv', 'water', 'gas', 'others']

/**
 * A biller's pattern, or null if it cannot be run. RE2 takes time in proportion to the text, so no
 * pattern can hang the server or her phone. The price is that it has no lookaround or back-references.
 */
export const compilePattern = source => {
	try {
		return RE2JS.compile(RE2JS.translateRegExp(source))
	} catch {
		return null
	}
}

const patternOf = memoize(compilePattern)

/**
 * Reads a bill's reference, typed or scanned. A barcode also carries a date and an amount, so a
 * biller's `referenceRegex` captures the short, stable part, and only that is kept.
 */
export const parseReference = (biller, text) => {
	const typed = withoutSeparators(text).toUpperCase()
	if (!typed) return { problem: 'required' }
	const match = patternOf(biller.referenceRegex)?.matcher(typed)
	if (!match) return { problem: 'biller_unavailable' }
	if (!match.matches()) return { problem: 'reference_invalid' }
	return { value: times(match.groupCount(), at => match.group(at + 1)).find(Boolean) ?? typed }
}

/** Whether a biller's references can hold more than digits, and so need the full keyboard. */
export const takesLetters = biller => /[A-Za-z.]/.test(biller.referenceRegex.replaceAll('\\d', ''))
