import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { test } from 'node:test'
import { parseBarcode } from '../../rules/barcodes.js'
import { AIMED, CARELESS, ensureZint, KINDS, loadDecoder, scenes } from './barcodes/scenes.js'

const lacksZint = await ensureZint().then(
	() => false,
	error => {
		// Only Debian's root can install it. There, a failure is a fault.
		if (process.getuid?.() === 0 && existsSync('/etc/debian_version')) throw error
		return true
	},
)
const skip = lacksZint && 'install zint to run this'
const { decodeBarcode } = await loadDecoder()

const BILLERS = {
	20: { referenceRegex: String.raw`(\d{10})(?:\d{10})?` },
	30: { referenceRegex: String.raw`(\d{12})|\d{2}(\d{12})\d{16}` },
}

/** The share of the scenes whose reading is accepted. It fails if one of those is wrong. */
const shareRead = options => {
	let read = 0
	for (const { text, view, pixels } of scenes(options)) {
		const reading = decodeBarcode(pixels) ?? ''
		if (!parseBarcode(BILLERS[text.length], reading).value) continue
		assert.equal(reading, text, JSON.stringify(view))
		read++
	}
	return read / options.count
}

for (const kind of KINDS) {
	const name = `${kind[0]} of ${kind[1]} digits`

	test(`${name}: 9 in 10 are read within 10°, and none wrongly`, { skip }, () => {
		const share = shareRead({ kind, ranges: AIMED, count: 40 })
		assert.ok(share >= 0.9, `${share}`)
	})

	test(`${name}: none is read wrongly when it is far, cut off, askew or blurred`, { skip }, () =>
		assert.ok(shareRead({ kind, ranges: CARELESS, count: 30 }) > 0),
	)

	test(`${name}: it is read upside down`, { skip }, () =>
		assert.equal(shareRead({ kind, ranges: { ...AIMED, tilt: [175, 185], blur: [0.5, 0.5] }, count: 3 }), 1),
	)
}

test("a telephone bill tilted 16 to 18° is never taken for another customer's", { skip }, () => {
	const ranges = { ...AIMED, tilt: [16, 18] }
	assert.ok(shareRead({ kind: KINDS[0], text: '55550001230000413738', ranges, count: 30 }) > 0)
})

test('a level ITF of 30 digits is read at every distance', { skip }, () => {
	const ranges = { ...AIMED, tilt: [0, 0], blur: [0.5, 0.5] }
	assert.equal(shareRead({ kind: KINDS[1], ranges, count: 33 }), 1)
})
