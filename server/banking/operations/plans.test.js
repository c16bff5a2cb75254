import assert from 'node:assert/strict'
import { test } from 'node:test'
import { OPERATION_TYPES } from '../../../rules/operationTypes.js'
import { PLANS } from './plans.js'

test('every operation type has a plan, and every plan a type', () => {
	assert.deepEqual(Object.keys(PLANS), OPERATION_TYPES)
})
