import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

export const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url))

const MOST_OUTPUT = 4_000_000

/** Follows a child process. `ended` resolves to `{code, output}`, and `stop` ends it with a signal. */
export const follow = child => {
	let output = ''
	const keep = chunk => {
		if (output.length > MOST_OUTPUT) output = output.slice(-MOST_OUTPUT / 2)
		output += chunk
	}
	for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', keep)

	const kill = () => child.kill('SIGKILL')
	process.setMaxListeners(process.getMaxListeners() + 1).once('exit', kill)
	const ended = once(child, 'close').then(([code]) => {
		process.off('exit', kill)
		return { code, output }
	})
	const stop = (signal = 'SIGTERM') => {
		child.kill(signal)
		return ended
	}
	return { child, ended, stop, output: () => output }
}

/** Resolves to a followed server, with its `url`, once it has printed that. */
export const untilListening = server =>
	new Promise((resolve, reject) => {
		const watch = () => {
			const url = /https?:\/\/127\.0\.0\.1:\d+/.exec(server.output())?.[0]
			if (!url) return
			server.child.stdout.off('data', watch)
			resolve({ ...server, url })
		}
		server.child.stdout.on('data', watch)
		server.ended.then(({ output }) => reject(new Error(`The server ended at start-up:\n${output}`)))
	})

/** Starts `microcredit`, and follows it. `cli` can name another version's. */
export const spawnCli = (args, env, cli = CLI) =>
	follow(spawn(process.execPath, [cli, ...args], { env: { ...process.env, ...env } }))

/** Starts a server command, and resolves once it listens. */
export const spawnServer = (args, env, cli) => untilListening(spawnCli(args, env, cli))
