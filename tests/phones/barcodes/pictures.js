// Prints barcodes with zint, and computes what a cheap camera would see of them.
import { execFileSync } from 'node:child_process'
import { PNG } from 'pngjs'

/** The scanner's preview on a 720-pixel phone. */
export const PREVIEW = { width: 656, height: 400 }

const PIXELS_PER_MODULE = 4
const BAR_HEIGHT_MODULES = 36
const [INK, PAPER, NOISE] = [60, 190, 8]
const SUBPIXELS = [1, 3, 5].map(sixth => sixth / 6)

/** A barcode with its digits below it. `symbology` is zint's `C25INTER` or `CODE128`. */
export const printBarcode = (symbology, text) =>
	PNG.sync.read(
		execFileSync('zint', [
			`--barcode=${symbology}`,
			`--data=${text}`,
			`--scale=${PIXELS_PER_MODULE / 2}`,
			`--height=${BAR_HEIGHT_MODULES}`,
			'--filetype=PNG',
			'--direct',
		]),
	)

/** Whether the bill has ink at a point. Copies of the digits stand for its other print, above and below. */
const isInk = ({ data, width, height }, x, y) => {
	const bars = BAR_HEIGHT_MODULES * PIXELS_PER_MODULE
	const line = height - bars
	if (x < 0 || x >= width || (y < 0 && y > -line)) return false
	const row = y >= 0 && y < height ? y : bars + ((((y - bars) % line) + line) % line)
	return data[((row | 0) * width + (x | 0)) * 4] < 128
}

const blurred = (levels, sigma, step) => {
	const reach = Math.ceil(sigma * 2.5)
	const weights = Array.from({ length: 2 * reach + 1 }, (_, at) =>
		Math.exp(-(((at - reach) / sigma) ** 2) / 2),
	)
	const total = weights.reduce((sum, weight) => sum + weight)
	const result = new Float32Array(levels.length)
	for (let at = reach * step; at < levels.length - reach * step; at++)
		for (let tap = -reach; tap <= reach; tap++)
			result[at] += (levels[at + tap * step] * weights[tap + reach]) / total
	return result
}

/**
 * RGBA pixels of a printed barcode, as grey ink on dim paper with a shadow across it and sensor noise.
 * It is turned by `tilt` degrees, spans the share `fill` of the width, sits `drop` of the height below
 * the middle, and has a Gaussian `blur` in pixels. `random` gives numbers from 0 to 1.
 */
export const photograph = (print, { tilt, fill, drop, blur }, random) => {
	const { width, height } = PREVIEW
	const zoom = print.width / (fill * width)
	const [cos, sin] = [Math.cos, Math.sin].map(ratio => zoom * ratio((tilt * Math.PI) / 180))
	const sharp = new Float32Array(width * height)
	for (let at = 0; at < sharp.length; at++)
		for (const part of SUBPIXELS) {
			const x = (at % width) + part - width / 2
			const y = Math.floor(at / width) - height * (0.5 + drop)
			if (isInk(print, x * cos + y * sin + print.width / 2, y * cos - x * sin + print.height / 2))
				sharp[at] += 1 / SUBPIXELS.length
		}

	const ink = blurred(blurred(sharp, blur, 1), blur, width)
	const bytes = new Uint8ClampedArray(ink.length * 4)
	for (let at = 0; at < ink.length; at++) {
		const light = 1 - (0.35 * (at % width)) / width
		const level = (PAPER - (PAPER - INK) * ink[at]) * light + (random() - random()) * NOISE
		bytes[at * 4] = bytes[at * 4 + 1] = bytes[at * 4 + 2] = level
		bytes[at * 4 + 3] = 255
	}
	return { buffer: bytes.buffer, width, height }
}
