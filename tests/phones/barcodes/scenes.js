// The ways in which a bill is held before the camera, for the tests and the benchmark.
import { runInThisContext } from 'node:vm'
import mapValues from 'lodash/mapValues.js'
import { run } from '../project.js'
import { bundle } from '../hermes/vm.js'
import { photograph, printBarcode } from './pictures.js'

/** Each kind of barcode on a bill, as zint's symbology and a number of digits. */
export const KINDS = [
	['C25INTER', 20],
	['C25INTER', 30],
	['CODE128', 30],
]

/** The range of each setting of `photograph`, when she aims with some care and when she does not. */
export const AIMED = { tilt: [-10, 10], fill: [0.6, 0.92], drop: [-0.2, 0.2], blur: [0.4, 0.9] }
export const CARELESS = { tilt: [-25, 25], fill: [0.4, 1.2], drop: [-0.45, 0.45], blur: [0.4, 1.4] }

/** Installs zint if it is missing and this is Debian's root. Otherwise it rejects, and says what to install. */
export const ensureZint = () =>
	run('zint', '--version').catch(() => run('scripts/ensure-debian-packages.sh', 'zint'))

/** The app's `decodeBarcode`, and the script that defines it as a global. */
export const loadDecoder = async () => {
	const script = await bundle('tests/phones/barcodes/exposeDecoder.js')
	runInThisContext(script)
	return { script, decodeBarcode: globalThis.decodeBarcode }
}

// Park and Miller's generator, so that each run sees the same pictures.
const seeded = seed => () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647

/** Yields `count` of `{text, view, pixels}`, spread over `ranges`. Each has random digits unless `text` is given. */
export function* scenes({ kind: [symbology, digits], ranges, count, text: fixedText }) {
	const random = seeded(20_270_106 + digits)
	for (let made = 0; made < count; made++) {
		const text = fixedText ?? Array.from({ length: digits }, () => Math.floor(random() * 10)).join('')
		const view = mapValues(ranges, ([least, most]) => least + (most - least) * random())
		yield { text, view, pixels: photograph(printBarcode(symbology, text), view, random) }
	}
}
