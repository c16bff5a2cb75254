import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import addFormats from 'ajv-formats'
import Ajv from 'ajv/dist/2020.js'
import { startTestSandbox } from '../../tests/support/sandbox.js'
import { readPaths } from '../../tests/support/walk/openApi.js'

const FOLDER = new URL('../../app/testing/fixtures/', import.meta.url)

const sandbox = await startTestSandbox()
const paths = await readPaths(sandbox)
const ajv = addFormats(new Ajv({ strict: false }))

for (const file of readdirSync(FOLDER)) {
	for (const [route, answer] of Object.entries(JSON.parse(readFileSync(new URL(file, FOLDER))))) {
		test(`the stand-in's answer to ${route} fits the real API`, () => {
			const [method, path] = route.split(' ')
			const { responses } = paths[path][method.toLowerCase()]
			const { schema } = (responses[200] ?? responses[201]).content['application/json']
			assert.ok(ajv.validate(schema, answer), ajv.errorsText())
		})
	}
}
