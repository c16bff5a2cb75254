import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { bodyOf, eventually } from '../support/client.js'
import { startDeployment } from './deployment.js'
import { startPatroni } from './patroni.js'
import { startTraffic } from './traffic.js'
import { within } from './within.js'

const cluster = await startPatroni()
after(cluster.stop)

const untilAnswered = call =>
	eventually(async () => {
		const answer = await call()
		return answer.status < 500 && bodyOf(answer)
	}, 60)

/** Asks for a callback and cancels it, over and over. `finish()` resolves to the ids that were answered. */
const startCallbacks = caller => {
	const ids = []
	let stopping = false
	const running = (async () => {
		while (!stopping) {
			const request = { kind: 'callback', channel: 'app', idempotencyKey: crypto.randomUUID() }
			const { id } = await untilAnswered(() => caller.post('/support-requests', request))
			ids.push(id)
			await untilAnswered(() => caller.post(`/support-requests/${id}/cancel`))
		}
		return ids
	})()
	const finish = () => {
		stopping = true
		return running
	}
	return { finish }
}

test('the primary dies under load: nothing answered is lost or repeated, and payments flow within 45 s', async t => {
	const deployment = await startDeployment(t, cluster.url)
	const servers = await Promise.all([deployment.serve(), deployment.serve()])
	const traffic = await startTraffic(deployment, servers)
	const callbacks = startCallbacks((await deployment.customer()).via(servers[0].url))
	await traffic.afterMore(300)

	await cluster.killPrimary()
	const killedAt = performance.now()
	// More than can have been on their way.
	await within(45, traffic.afterMore(30))
	const pause = Math.round((performance.now() - killedAt) / 1000)
	await traffic.afterMore(300)

	const answered = await callbacks.finish()
	await traffic.finish()
	const stored = await deployment.db.selectFrom('supportRequests').select('id').execute()
	assert.deepEqual(stored.map(({ id }) => id).sort(), answered.sort())
	assert.ok(traffic.failures() > 0)
	t.diagnostic(`${traffic.receipts.length} payments and ${answered.length} callbacks; paused ${pause} s`)
})
