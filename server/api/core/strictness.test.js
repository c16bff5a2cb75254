import assert from 'node:assert/strict'
import { test } from 'node:test'
import get from 'lodash/get.js'
import isPlainObject from 'lodash/isPlainObject.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { createHolder, tokenOf } from '../../../tests/support/walk/holder.js'
import { listRoutes, send } from '../../../tests/support/walk/routes.js'
import { placesIn, validCall, withValue } from '../../../tests/support/walk/validCall.js'

const sandbox = await startTestSandbox()
const holder = createHolder(sandbox)

for (const route of (await listRoutes(sandbox)).filter(({ role }) => role === 'core')) {
	test(`${route.name} refuses a filter or a field that it does not know, and names it`, async () => {
		const call = await validCall(route, route.shapes[0], holder)
		const objects = [['query'], ['body'], ...placesIn(call)].filter(place => isPlainObject(get(call, place)))
		assert.equal(objects.length > 1, ['POST', 'PATCH'].includes(route.method))
		for (const place of objects) {
			const spoilt = withValue(call, [...place, 'misspelt'], '1')
			const { status, body } = await send(sandbox.url, route, await tokenOf(holder, 'core'), spoilt)
			assert.deepEqual([status, body.field], [400, [...place.slice(1), 'misspelt'].join('.')])
		}
	})
}
