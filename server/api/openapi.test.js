import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startTestSandbox } from '../../tests/support/sandbox.js'

const sandbox = await startTestSandbox()
const document = (await sandbox.get('/openapi.json')).body
const { paths, components } = document
const calls = Object.values(paths).flatMap(Object.values)

const answerOf = call => call.responses[200].content['application/json'].schema
const named = name => ({ $ref: `#/components/schemas/${name}` })

test('every call has an operationId of its own, and a tag', () => {
	assert.equal(new Set(calls.map(call => call.operationId)).size, calls.length)
	for (const { operationId, tags } of calls)
		assert.match(`${operationId} ${tags}`, /^[a-z][A-Za-z]+ [a-z-]+$/)

	const { operationId, tags } = paths['/core/loans/{accountId}/write-off'].post
	assert.deepEqual([operationId, tags], ['postCoreLoanWriteOff', ['core']])
})

test('shared records are named, and referred to by name', () => {
	assert.deepEqual(answerOf(paths['/operations/{id}'].get), named('Operation'))
	assert.deepEqual(answerOf(paths['/accounts'].get).properties.items.items, named('Account'))
	assert.deepEqual(answerOf(paths['/core/journal'].get).properties.items.items, named('JournalEntry'))
	assert.deepEqual(
		paths['/core/customers'].post.requestBody.content['application/json'].schema,
		named('NewCustomerInput'),
	)
})

test('every reference leads to a record, and every record is referred to', () => {
	const references = new Set([...JSON.stringify(document).matchAll(/"\$ref":"([^"]*)"/g)].map(([, to]) => to))
	assert.deepEqual(references, new Set(Object.keys(components.schemas).map(name => named(name).$ref)))
})
