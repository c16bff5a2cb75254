import assert from 'node:assert/strict'
import { test } from 'node:test'
import sortBy from 'lodash/sortBy.js'
import { startTestSandbox } from '../../tests/support/sandbox.js'
import { createHolder, tokenOf } from '../../tests/support/walk/holder.js'
import {
	MALFORMED_JSON,
	MALFORMED_PARAMETERS,
	randomChanges,
	UNREADABLE_BODIES,
} from '../../tests/support/walk/malformed.js'
import { listRoutes, send } from '../../tests/support/walk/routes.js'
import { EXPECTED_REFUSALS, placesIn, validCall, withValue } from '../../tests/support/walk/validCall.js'

const SEED = Number(process.env.SEED ?? 1)
const RANDOM_CHANGES = 15
const MARK = '<malformed>'

/** An earlier write can cause these short of the code under test, so a new customer then tries again. */
const SPENT = [401, 403, 404, 409, 422, 423, 429]

const sandbox = await startTestSandbox()

const change = (place, { json, escaped }) => ({
	label: `${place.join('.')} = ${place[0] === 'body' ? json : escaped}`,
	apply: call => {
		if (place[0] !== 'body') return withValue(call, place, { escaped })
		const { body } = withValue(call, place, MARK)
		return { ...call, text: JSON.stringify(body).replace(`"${MARK}"`, () => json) }
	},
})

/** Every way in which this test spoils a valid call, each in one place. */
const changesTo = (route, call) => {
	const places = placesIn(call)
	const inPlace = place =>
		place[0] === 'body'
			? [
					...MALFORMED_JSON.map(json => change(place, { json })),
					{ label: `no ${place.join('.')}`, apply: call => withValue(call, place, undefined) },
				]
			: MALFORMED_PARAMETERS.map(escaped => change(place, { escaped }))
	const random = places.length ? randomChanges(places, SEED, RANDOM_CHANGES) : []

	// Every signed-in write reads `pin`, whether or not it declares a body.
	const texts = MALFORMED_JSON.flatMap(json => (call.body ? [json] : [json, `{"pin":${json}}`]))
	const bodies = route.method === 'GET' ? [] : [...UNREADABLE_BODIES, ...texts.map(text => ({ text }))]
	return [
		...places.flatMap(inPlace),
		...random.map(([place, value]) => change(place, value)),
		...bodies.map(body => ({ label: `body = ${body.text}`, apply: call => ({ ...call, ...body }) })),
	]
}

const isRefusal = ({ status, body }) =>
	status >= 400 && status < 500 && typeof body?.code === 'string' && typeof body.message === 'string'

const faultsOf = async (route, shape) => {
	let holder = createHolder(sandbox)
	let hasWritten = false
	const attempt = async apply => {
		const call = apply(await validCall(route, shape, holder))
		const answer = await send(sandbox.url, route, await tokenOf(holder, route.role), call)
		hasWritten ||= route.method !== 'GET' && answer.status < 300
		if (!(hasWritten && SPENT.includes(answer.status))) return answer
		holder = createHolder(sandbox)
		hasWritten = false
		return attempt(apply)
	}

	const { status, body } = await attempt(call => call)
	assert.ok(
		status < 300 || EXPECTED_REFUSALS.includes(body.code),
		`The valid call got ${JSON.stringify(body)}`,
	)

	const faults = []
	for (const { label, apply } of changesTo(route, await validCall(route, shape, holder))) {
		const answer = await attempt(apply)
		if (answer.status >= 300 && !isRefusal(answer)) faults.push(`${answer.status} for ${label.slice(0, 80)}`)
	}
	return faults
}

// This control makes the sandbox lose the next payment, so it goes last.
for (const route of sortBy(await listRoutes(sandbox), ({ path }) => path === '/sandbox/link')) {
	test(`${route.name} answers malformed input with a refusal or a success (seed ${SEED})`, async () => {
		for (const shape of route.shapes) assert.deepEqual(await faultsOf(route, shape), [])
	})
}
