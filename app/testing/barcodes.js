// Draws barcodes as a camera would see them. A barcode is its widths: bar, space, bar and so on.
import Code128Reader from '@zxing/library/cjs/core/oned/Code128Reader'
import chunk from 'lodash/chunk'
import sum from 'lodash/sum'

const pairsOf = digits => chunk(digits, 2)

/** Code 128, set C, for an even number of digits. */
export const code128 = digits => {
	const codes = [105, ...pairsOf(digits).map(pair => Number(pair.join('')))]
	const check = sum(codes.map((code, place) => code * Math.max(place, 1))) % 103
	return [...codes, check, 106].flatMap(code => [...Code128Reader.CODE_PATTERNS[code]])
}

const ITF_DIGITS = ['11331', '31113', '13113', '33111', '11313', '31311', '13311', '11133', '31131', '13131']

/** Interleaved 2 of 5, for an even number of digits. A wide bar is `ratio` narrow ones. */
export const itf = (digits, ratio = 3) => {
	const interleave = ([bars, spaces]) =>
		[...ITF_DIGITS[bars]].flatMap((bar, i) => [bar, ITF_DIGITS[spaces][i]])
	return [1, 1, 1, 1, ...pairsOf(digits).flatMap(interleave), 3, 1, 1].map(size =>
		Number(size) === 3 ? ratio : 1,
	)
}

const SAMPLES = 8

/** Gives `(width, height) => RGBA bytes`: grey ink on dim paper, with soft edges, across 80% of the picture. */
export const pictureOf = widths => (width, height) => {
	const modules = widths.flatMap((size, index) => Array(size).fill(index % 2 === 0))
	const isInk = x => modules[Math.floor(((x / width - 0.1) / 0.8) * modules.length)] ?? false
	const row = Array.from({ length: width }, (_, x) => {
		const ink = sum(Array.from({ length: SAMPLES }, (_, i) => Number(isInk(x + i / SAMPLES)))) / SAMPLES
		const grey = 190 - 130 * ink
		return [grey, grey, grey, 255]
	}).flat()
	const bytes = new Uint8Array(row.length * height)
	for (let y = 0; y < height; y++) bytes.set(row, y * row.length)
	return bytes.buffer
}
