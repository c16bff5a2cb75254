// Runs the server's tests on real PostgreSQL, then the tests in this folder, one file at a time.
// Given files or folders, it runs only those.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { startPostgres } from './postgres.js'

const FILE_TIMEOUT_MS = 10 * 60_000
const NODE_TEST = ['scripts/run-tests.js', `--test-timeout=${FILE_TIMEOUT_MS}`]

const oneAtATime = paths => ['--test-concurrency=1', ...paths]
const chosen = process.argv.slice(2)
const runs = chosen.length ? [oneAtATime(chosen)] : [['server', 'tests/releases'], oneAtATime(['tests/live'])]

const postgres = await startPostgres({ max_connections: 300 })
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1))

for (const run of runs) {
	const tests = spawn(process.execPath, [...NODE_TEST, ...run], {
		stdio: 'inherit',
		env: { ...process.env, TEST_DATABASE_URL: postgres.url },
	})
	process.once('exit', () => tests.kill())
	const [code] = await once(tests, 'close')
	if (code !== 0) process.exitCode = 1
}
await postgres.stop()
