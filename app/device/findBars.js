// Finds and measures the bars in a camera picture. Hermes has no JIT, so these loops touch few pixels.

const STRIPS = 32
const MAX_SHIFT = 5
const LINES = 4
// An edge is a change of at least this share of the picture's contrast.
const MIN_SWING = 0.12
// In mean widths. No space inside a barcode reaches it, and the margin around one does.
const QUIET_ZONE = 3.2
const RUNS_IN_MEAN = 20

// The second byte is green in RGBA and in BGRA.
const offsetOf = (width, x, y) => (y * width + x) * 4 + 1

/** How well the middle of one row repeats `gap` rows lower, and at what slope. Bars repeat; print does not. */
const probe = ({ bytes, width }, y, gap) => {
	const first = offsetOf(width, Math.round(width * 0.44), y)
	const end = offsetOf(width, Math.round(width * 0.56), y)
	let [darkest, lightest, busyness] = [255, 0, 0]
	for (let at = first; at < end; at += 4) {
		const level = bytes[at]
		const step = level - bytes[at + 8]
		busyness += step < 0 ? -step : step
		if (level < darkest) darkest = level
		if (level > lightest) lightest = level
	}

	let [least, bestShift] = [Infinity, 0]
	for (let shift = -MAX_SHIFT; shift <= MAX_SHIFT; shift++) {
		const below = (gap * width + shift) * 4
		let mismatch = 0
		for (let at = first; at < end && mismatch < least; at += 4) {
			const step = bytes[at] - bytes[at + below]
			mismatch += step < 0 ? -step : step
		}
		if (mismatch < least) [least, bestShift] = [mismatch, shift]
	}
	return { y: y + gap / 2, slope: -bestShift / gap, contrast: lightest - darkest, score: busyness - least }
}

/** The brightness along a line through the middle column. Each point sums three rows, against noise. */
const levelsAlong = ({ bytes, width, height }, { y, slope }) => {
	const levels = []
	const stride = width * 4
	for (let x = 0, row = y - (slope * width) / 2 + 0.5; x < width; x++, row += slope) {
		if (row < 1 || row >= height - 1) continue
		const at = (row | 0) * stride + x * 4 + 1
		levels.push(bytes[at - stride] + bytes[at] + bytes[at + stride])
	}
	return levels
}

/** Where the brightness passes halfway between a peak and the next, to a fraction of a pixel. */
const edgeBetween = (levels, from, to) => {
	const half = (levels[from] + levels[to]) / 2
	const falling = levels[from] > half
	let x = from + 1
	while (levels[x] > half === falling && x < to) x++
	return x - (levels[x] - half) / (levels[x] - levels[x - 1])
}

/** The edges along a line, the first from light to dark. Peaks survive blur and shadow, where a threshold fails. */
const edgesOf = (levels, minSwing) => {
	const edges = []
	let [lastPeak, peak, sign] = [-1, 0, 1]
	for (let x = 1, count = levels.length; x < count; x++) {
		const beyond = (levels[x] - levels[peak]) * sign
		if (beyond > 0) peak = x
		else if (beyond < -minSwing) {
			if (lastPeak >= 0) edges.push(edgeBetween(levels, lastPeak, peak))
			lastPeak = peak
			peak = x
			sign = -sign
		}
	}
	return lastPeak < 0 ? edges : [...edges, edgeBetween(levels, lastPeak, peak)]
}

/** The widths from the clear margin left of the middle to the one on its right, or none if one is missing. */
const widthsBetweenMargins = (edges, length) => {
	// Even places are spaces and odd ones are bars.
	const widths = [...edges, length].map((edge, index) => edge - (edges[index - 1] ?? 0))
	const middle = edges.findIndex(edge => edge > length / 2)
	const mean = (edges[middle + RUNS_IN_MEAN / 2] - edges[middle - RUNS_IN_MEAN / 2]) / RUNS_IN_MEAN
	const isMargin = (width, index) => index % 2 === 0 && width > mean * QUIET_ZONE
	const left = widths.slice(0, middle).findLastIndex(isMargin)
	const right = widths.findIndex((width, index) => index > middle && isMargin(width, index))
	return left < 0 || right < 0 ? [] : widths.slice(left + 1, right)
}

/**
 * Measures the barcode that crosses the middle column of these four-byte pixels, at any height and at
 * a tilt of up to about 15°. Gives the widths (bar, space, bar and so on) along each of a few lines.
 */
export const findBars = ({ buffer, width, height }) => {
	const picture = { bytes: new Uint8Array(buffer), width, height }
	const gap = Math.round(width / 36)
	return Array.from({ length: STRIPS }, (_, strip) => Math.floor((strip / STRIPS) * (height - gap)))
		.map(y => probe(picture, y, gap))
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score)
		.slice(0, LINES)
		.map(line => {
			const levels = levelsAlong(picture, line)
			return widthsBetweenMargins(edgesOf(levels, 3 * line.contrast * MIN_SWING), levels.length)
		})
}
