// As much of node:assert/strict as the rules' tests use, for Hermes.
import isEqual from 'lodash/isEqual.js'

const asserting = (name, holds) => (actual, expected) => {
	if (!holds(actual, expected))
		throw new Error(`${name}(${JSON.stringify(actual)}, ${JSON.stringify(expected)})`)
}

const CHECKS = {
	ok: Boolean,
	equal: Object.is,
	notEqual: (actual, expected) => !Object.is(actual, expected),
	deepEqual: isEqual,
	notDeepEqual: (actual, expected) => !isEqual(actual, expected),
	match: (text, pattern) => pattern.test(text),
	doesNotMatch: (text, pattern) => !pattern.test(text),
}

export default Object.fromEntries(
	Object.entries(CHECKS).map(([name, holds]) => [name, asserting(name, holds)]),
)
