import assert from 'node:assert/strict'
import { test } from 'node:test'
import { compilePattern, parseReference } from './bills.js'

test('a pattern on which a backtracking engine would never finish gives its answer', () => {
	const biller = { referenceRegex: '^(\\d+)+$' }
	assert.deepEqual(parseReference(biller, `${'1'.repeat(400)}X`), { problem: 'reference_invalid' })
	assert.deepEqual(parseReference(biller, '12 34'), { value: '1234' })
})

test('a pattern must match the whole reference, and may name its group', () => {
	assert.deepEqual(parseReference({ referenceRegex: '\\d{2}|\\d{4}' }, '1234'), { value: '1234' })
	assert.deepEqual(parseReference({ referenceRegex: '\\d{2}' }, '123'), { problem: 'reference_invalid' })
	assert.deepEqual(parseReference({ referenceRegex: 'A(?<short>\\d{2})\\d*' }, 'a123'), { value: '12' })
})

test("a pattern that cannot be run is the biller's fault, not hers", () => {
	for (const referenceRegex of ['(?!0)\\d+', '(\\d)\\1', '((\\d{900}){900}){900}']) {
		assert.equal(compilePattern(referenceRegex), null, referenceRegex)
		assert.deepEqual(parseReference({ referenceRegex }, '11'), { problem: 'biller_unavailable' })
	}
})
