/* global print */
// Runs every test in rules/, and prints `[{file, name, failure}]`.
import './newerMethods.js'
import { cases } from './nodeTest.js'

const files = require.context('../../../rules', true, /\.test\.js$/)

const failureOf = async check => {
	try {
		await check()
	} catch (error) {
		return [error.message, error.cause?.message].join('\n').trim()
	}
}

const runAll = async () => {
	const results = []
	for (const file of files.keys()) {
		files(file)
		for (const { name, check } of cases.splice(0))
			results.push({ file, name, failure: await failureOf(check) })
	}
	return results
}

runAll()
	.catch(error => [{ file: '', name: 'loading the tests', failure: error.stack }])
	.then(results => print(JSON.stringify(results)))
