import assert from 'node:assert/strict'
import { test } from 'node:test'
import range from 'lodash/range.js'
import { createBatcher } from './batcher.js'

test('items that wait together run together, and each gets its own result', async () => {
	const sizes = []
	const double = createBatcher(async items => {
		sizes.push(items.length)
		return items.map(item => 2 * item)
	})
	assert.deepEqual(await Promise.all(range(250).map(double)), range(0, 500, 2))
	assert.deepEqual(sizes, [200, 50])
})
