import { parseReference } from './bills.js'

// An escape, a class, a group's opening, a count, or any one character.
const TOKEN = /\\.|\[(?:\\.|[^\]])*\]|\((?:\?:|\?<\w+>)?|(?:\{[\d,]+\}|[?*+])\??|./g
const COUNT = /^(?:[?*+]|\{(?:\d+,)?(\d*)\})/

const mostRepeats = count => (count[0] === '?' ? 1 : Number(count[1] || Infinity))

/** The most characters that a pattern can match, reading `tokens` up to the end of their group. */
const longestMatch = tokens => {
	let [longest, length, last] = [0, 0, 0]
	for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
		const count = COUNT.exec(token)
		if (count) length += last * (mostRepeats(count) - 1)
		else if (token === '|') [longest, length] = [Math.max(longest, length), 0]
		else if (token !== '^' && token !== '$') {
			last = token[0] === '(' ? longestMatch(tokens) : 1
			length += last
		}
	}
	return Math.max(longest, length)
}

/** The length of a biller's barcode, which is its longest reference. Null if its pattern sets no bound. */
export const barcodeLength = biller => {
	const length = longestMatch(biller.referenceRegex.match(TOKEN))
	return Number.isFinite(length) ? length : null
}

/**
 * Reads a reference from the camera. Only the full length counts: part of a barcode can scan as a
 * whole, shorter one, and that may be somebody else's reference.
 */
export const parseBarcode = (biller, text) =>
	text.length === barcodeLength(biller) ? parseReference(biller, text) : { problem: 'reference_invalid' }
