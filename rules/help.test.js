import assert from 'node:assert/strict'
import { test } from 'node:test'
import { callbackStage } from './help.js'

test('a callback is late only after its due time, and only while it is open', () => {
	const dueBy = '2027-01-06T17:00:00.000Z'
	const stage = (request, ms) => callbackStage({ status: 'open', dueBy, ...request }, Date.parse(dueBy) + ms)
	assert.equal(stage({}, 0), 'waiting')
	assert.equal(stage({}, 1), 'late')
	assert.equal(stage({ lastTriedAt: dueBy }, 0), 'tried')
	assert.equal(stage({ lastTriedAt: dueBy }, 1), 'late')
	assert.equal(stage({ status: 'contacted' }, 1), 'contacted')
	assert.equal(stage({ status: 'closed' }, 1), 'closed')
	assert.equal(stage({ status: 'closed', cancelled: true }, 1), 'cancelled')
})
