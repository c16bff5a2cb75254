import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'
import { eventually, sandboxClient, verdict } from '../support/client.js'
import { spawnCli, spawnServer } from '../support/process.js'
import { temporaryFolder } from './temporaryFolder.js'

// The engine's own renames and deletions can make a listing fail.
const filesIn = folder => {
	try {
		return readdirSync(folder, { recursive: true })
	} catch {
		return []
	}
}

test('the sandbox starts after first starts that were interrupted at each stage', async t => {
	const data = temporaryFolder()
	const command = ['sandbox', '--port', '0', '--data', data]
	const stages = [
		['SIGINT', files => files.length > 20],
		['SIGKILL', files => files.some(file => file.endsWith('postmaster.pid'))],
		['SIGKILL', files => files.includes('postgres/postmaster.pid')],
	]
	for (const [signal, isReached] of stages) {
		const start = spawnCli(command)
		await eventually(() => isReached(filesIn(data)), 60).finally(() => start.stop(signal))
	}

	const server = await spawnServer(command)
	t.after(() => server.stop())
	const sandbox = sandboxClient(server.url)
	assert.equal(verdict(await (await sandbox.customer()).pay()), '201')
	assert.deepEqual((await sandbox.get('/sandbox/audit')).body, { ok: true, problems: [] })
})
