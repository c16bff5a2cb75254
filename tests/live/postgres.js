import { execFile, execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { promisify } from 'node:util'
import { freePort } from './freePort.js'

const DEBIAN_VERSIONS = '/usr/lib/postgresql'
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' }

/** The folder of PostgreSQL's programs. */
export const findBinDir = () => {
	if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN
	const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : []
	const binDir = [
		...versions.map(version => join(DEBIAN_VERSIONS, version, 'bin')),
		...process.env.PATH.split(delimiter),
	].find(folder => existsSync(join(folder, 'initdb')))
	if (!binDir) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql')
	return binDir
}

/** `{uid, gid}` to run PostgreSQL as, since it refuses to run as root. */
export const findOwner = () => {
	if (process.getuid() !== 0) return undefined
	const idOf = flag => Number(execFileSync('id', [flag, 'postgres']))
	return { uid: idOf('-u'), gid: idOf('-g') }
}

const untilReady = child =>
	new Promise((resolve, reject) => {
		let output = ''
		const watch = chunk => {
			output += chunk
			if (!output.includes('ready to accept connections')) return
			child.stderr.off('data', watch).resume()
			resolve()
		}
		child.stderr.on('data', watch)
		child.once('close', () => reject(new Error(`PostgreSQL ended at start-up:\n${output}`)))
	})

/**
 * Starts a throw-away PostgreSQL cluster in a temporary folder, on a free loopback port, with fsync
 * on. `settings` are added to its configuration. It ends with this process at the latest.
 *
 * - `url`: its superuser, who needs no password
 * - `binDir`: where `pg_dump` and the other programs of its version are
 * - `restart({mode, whileDown})`: mode `immediate` skips the checkpoint, so it recovers as after a crash
 * - `stop()`: ends it and deletes its folder
 */
export const startPostgres = async (settings = {}) => {
	const binDir = findBinDir()
	const owner = findOwner()
	const folder = mkdtempSync(join(tmpdir(), 'microcredit-postgres-'))
	if (owner) chownSync(folder, owner.uid, owner.gid)
	const asOwner = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } }

	const port = await freePort()
	const flags = Object.entries({
		listen_addresses: '127.0.0.1',
		port,
		unix_socket_directories: '',
		fsync: 'on',
		...settings,
	}).flatMap(([name, value]) => ['-c', `${name}=${value}`])

	let server
	const start = () => {
		const child = spawn(join(binDir, 'postgres'), ['-D', folder, ...flags], {
			...asOwner,
			stdio: ['ignore', 'ignore', 'pipe'],
		})
		server = { child, ended: once(child, 'close') }
		return untilReady(child)
	}
	const shutDown = mode => {
		server.child.kill(SHUTDOWN_SIGNALS[mode])
		return server.ended
	}
	const discard = () => {
		server?.child.kill(SHUTDOWN_SIGNALS.immediate)
		rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
	}
	process.once('exit', discard)

	const initOptions = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync']
	await promisify(execFile)(join(binDir, 'initdb'), [...initOptions, folder], asOwner)
	await start()

	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		binDir,
		restart: async ({ mode = 'fast', whileDown } = {}) => {
			await shutDown(mode)
			try {
				await whileDown?.()
			} finally {
				await start()
			}
		},
		stop: async () => {
			await shutDown('immediate')
			process.off('exit', discard)
			discard()
		},
	}
}
