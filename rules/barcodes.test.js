import assert from 'node:assert/strict'
import { test } from 'node:test'
import { barcodeLength, parseBarcode } from './barcodes.js'

const ELECTRICITY = String.raw`^(?:(\d{12})|\d{2}(\d{12})\d{16})$`
const TELEPHONE = String.raw`^(\d{10})(?:\d{10})?$`

for (const [referenceRegex, length] of [
	[ELECTRICITY, 30],
	[TELEPHONE, 20],
	[String.raw`01(\d{12})\d{16}|(\d{12})`, 30],
	[String.raw`\d{8,12}`, 12],
	[String.raw`(?<account>[A-Z(|\]]{2}\d{6}?)(\d\d|X){0,2}`, 12],
	[String.raw`\d+`, null],
	[String.raw`\d{8,}`, null],
	[String.raw`\d{8}(\d*)?`, null],
])
	test(`the barcode of ${referenceRegex} has length ${length}`, () =>
		assert.equal(barcodeLength({ referenceRegex }), length))

for (const [referenceRegex, scanned, value] of [
	[TELEPHONE, '55550001230000413738', '5555000123'],
	[TELEPHONE, '5500012300', undefined],
	[ELECTRICITY, '011234567890122701150000004508', '123456789012'],
	[ELECTRICITY, '011234567890', undefined],
	[String.raw`\d{10}`, '5500012300', '5500012300'],
	[String.raw`\d{10}`, 'ABCDEFGHIJ', undefined],
	[String.raw`\d+`, '5500012300', undefined],
])
	test(`${scanned} from the camera, for ${referenceRegex}`, () =>
		assert.equal(parseBarcode({ referenceRegex }, scanned).value, value))
