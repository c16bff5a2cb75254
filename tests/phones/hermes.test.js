import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bundle, hasHermes, runInHermes } from './hermes/vm.js'
import { list, read } from './project.js'

const skip = !hasHermes && 'there is no Hermes VM for this computer'

// Phones have Intl, and this build of Hermes does not.
const needsIntl = ({ failure }) => failure?.includes("Property 'Intl' doesn't exist")

test('the tests of rules/ pass in Hermes too', { skip }, async context => {
	const results = await runInHermes(await bundle('tests/phones/hermes/rules.js'))
	assert.deepEqual(
		results.filter(result => result.failure !== undefined && !needsIntl(result)),
		[],
	)
	assert.deepEqual(
		new Set(results.map(({ file }) => file.slice('./'.length))),
		new Set(list('rules', { recursive: true }).filter(file => file.endsWith('.test.js'))),
	)
	context.diagnostic(`${results.length} cases`)
	for (const { name } of results.filter(needsIntl)) context.diagnostic(`left out, as it needs Intl: ${name}`)
})

test("the app calls no method that Chromium has and the phones' Hermes lacks", () => {
	const files = ['app', 'rules']
		.flatMap(folder => list(folder, { recursive: true }).map(file => `${folder}/${file}`))
		.filter(file => /(?<!\.test|\.web)\.jsx?$/.test(file) && !file.startsWith('app/testing/'))
	assert.deepEqual(
		files.filter(file => /\.toSorted\(|\b(Object|Map)\.groupBy\(/.test(read(file))),
		[],
	)
})
