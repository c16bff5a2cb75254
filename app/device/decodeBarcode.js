// Each part is imported by its path, so that ZXing's other formats stay out of the bundle.
import BitArray from '@zxing/library/cjs/core/common/BitArray'
import Code128Reader from '@zxing/library/cjs/core/oned/Code128Reader'
import chunk from 'lodash/chunk'
import maxBy from 'lodash/maxBy'
import sum from 'lodash/sum'
import { findBars } from './findBars'

// An ITF digit is five bars or five spaces, two of them wide. It is the sum of their weights, with 11 for 0.
const ITF_WEIGHTS = [1, 2, 4, 7, 0]
// ITF has no check digit, so a wide one has to be clearly wider than every narrow one.
const ITF_CLEARANCE = 1.25

const itfDigit = widths => {
	const [widest, second, third] = [0, 1, 2, 3, 4].sort((a, b) => widths[b] - widths[a])
	if (widths[second] < widths[third] * ITF_CLEARANCE) return undefined
	return (ITF_WEIGHTS[widest] + ITF_WEIGHTS[second]) % 11
}

// ZXing's ITF reader rounds each width to whole pixels, and misses most long barcodes.
const readItf = widths => {
	if (widths.length % 10 !== 7) return undefined
	// It starts with four narrow ones, and stops with a wide bar, a narrow space and a narrow bar.
	const [stopBar, , lastBar] = widths.slice(-3)
	if (stopBar < Math.max(widths[0], widths[2], lastBar) * ITF_CLEARANCE) return undefined
	const digits = chunk(widths.slice(4, -3), 10).flatMap(pair =>
		[0, 1].map(side => itfDigit(pair.filter((_, index) => index % 2 === side))),
	)
	return digits.includes(undefined) ? undefined : digits.join('')
}

const code128Reader = new Code128Reader()
const MARGIN = 12

// Blur and spreading ink widen a bar at the cost of its space, so a character is known by their sums.
const pairsOf = (widths, module) =>
	[0, 1, 2, 3].map(at => Math.round((widths[at] + widths[at + 1]) / module)).join()
const CODE_128 = new Map(Code128Reader.CODE_PATTERNS.map(pattern => [pairsOf(pattern, 1), [...pattern]]))

const readCode128 = widths => {
	if (widths.length % 6 !== 1) return undefined
	const characters = chunk(widths.slice(0, -1), 6).map(six => CODE_128.get(pairsOf(six, sum(six) / 11)))
	if (characters.includes(undefined)) return undefined

	const modules = characters.flat()
	const row = new BitArray(sum(modules) + 2 * MARGIN)
	let x = MARGIN
	modules.forEach((size, index) => {
		if (index % 2 === 0) row.setRange(x, x + size)
		x += size
	})
	try {
		return code128Reader.decodeRow(0, row).getText()
	} catch {
		// No start or stop character, or the check character does not fit.
		return undefined
	}
}

const read = widths => readCode128(widths) ?? readItf(widths)

/**
 * The text of the Code 128 or ITF barcode in these pixels, either way up, or undefined. A line that
 * leaves a tilted ITF early can look like a whole, shorter one, so the longest reading is given.
 */
export const decodeBarcode = pixels =>
	maxBy(
		findBars(pixels).map(widths => read(widths) ?? read([...widths].reverse())),
		'length',
	)
