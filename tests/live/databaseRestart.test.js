import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eventually, httpClient, verdict } from '../support/client.js'
import { startDeployment } from './deployment.js'
import { startPostgres } from './postgres.js'
import { startTraffic } from './traffic.js'

const postgres = await startPostgres()
after(postgres.stop)

test('the database restarts, and then crashes, under load: no receipt is lost and nobody pays twice', async t => {
	const deployment = await startDeployment(t, postgres.url)
	const server = await deployment.serve()
	const probes = () =>
		Promise.all(['/health', '/ready'].map(path => httpClient(server.url).get(path).then(verdict)))
	const traffic = await startTraffic(deployment, [server])

	for (const mode of ['fast', 'immediate']) {
		await traffic.afterMore(200)
		const failuresBefore = traffic.failures()
		await postgres.restart({
			mode,
			whileDown: async () => {
				assert.deepEqual(await probes(), ['200', '503 not_ready'])
				await eventually(() => traffic.failures() > failuresBefore)
			},
		})
	}
	await traffic.afterMore(200)
	await traffic.finish()
	assert.deepEqual(await probes(), ['200', '200'])
})
