import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bodyOf, httpClient } from '../../../tests/support/client.js'
import { coreClient } from '../../../tests/support/core.js'
import { startTestSandbox } from '../../../tests/support/sandbox.js'
import { addStaff, listStaff, replaceSecret } from './credentials.js'

const sandbox = await startTestSandbox()
const { db } = sandbox.context

const signIn = password => sandbox.post('/desk/api/sign-in', { username: 'marta', password })
const isActive = async username => (await listStaff(db)).find(each => each.username === username).isActive

test("a new secret, or none, ends an advisor's password and desk sign-ins at once", async () => {
	let password = await addStaff(db, { username: 'marta', role: 'advisor', now: new Date() })
	for (const next of ['a-new-secret', null]) {
		const desk = httpClient(sandbox.url, bodyOf(await signIn(password)).token)
		await replaceSecret(db, 'marta', next)
		assert.deepEqual(
			[(await desk.get('/desk/api/queue')).status, (await signIn(password)).status],
			[401, 401],
		)
		assert.equal(await isActive('marta'), Boolean(next))
		password = next
	}
})

test("the core system's old token stops at once, and an unknown username is named", async () => {
	await replaceSecret(db, 'core', 'another-token')
	assert.equal((await coreClient(sandbox.url).get('/customers')).status, 401)
	assert.equal((await coreClient(sandbox.url, 'another-token').get('/customers')).status, 200)
	await assert.rejects(replaceSecret(db, 'nadie', null), /Nobody has the username nadie/)
})
