import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url))

/** Starts `microcredit`. `ended` resolves to `{code, output}`, and `stop` ends it with a signal. */
export const spawnCli = (args, env) => {
	const child = spawn(process.execPath, [CLI, ...args], { env: { ...process.env, ...env } })
	let output = ''
	for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk))
	const ended = once(child, 'close').then(([code]) => ({ code, output }))
	const stop = (signal = 'SIGTERM') => {
		child.kill(signal)
		return ended
	}
	return { child, ended, stop, output: () => output }
}

/** Starts a server command, and resolves once it has printed its `url`. */
export const spawnServer = (args, env) => {
	const server = spawnCli(args, env)
	return new Promise((resolve, reject) => {
		const watch = () => {
			const url = /https?:\/\/127\.0\.0\.1:\d+/.exec(server.output())?.[0]
			if (!url) return
			server.child.stdout.off('data', watch)
			resolve({ ...server, url })
		}
		server.child.stdout.on('data', watch)
		server.ended.then(({ output }) => reject(new Error(`The server ended at start-up:\n${output}`)))
	})
}
