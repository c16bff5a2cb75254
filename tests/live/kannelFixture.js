import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { eventually } from '../support/client.js'
import { follow } from '../support/process.js'
import { freePort } from './freePort.js'

const EXAMPLE = new URL('../../docs/kannel.conf', import.meta.url)
const [BEARERBOX, SMSBOX, FAKESMSC] = [
	'/usr/sbin/bearerbox',
	'/usr/sbin/smsbox',
	'/usr/lib/kannel/test/fakesmsc',
]
const HOST = '127.0.0.1'
const SHORT_CODE = '55010'
const WAIT_SECONDS = 30

const isListening = port => {
	const socket = connect(port, HOST)
	return once(socket, 'connect')
		.then(Boolean, () => false)
		.finally(() => socket.destroy())
}

const launch = (program, args) => {
	const { child, output, stop } = follow(spawn(program, args))
	const until = isReady =>
		eventually(() => {
			if (child.exitCode !== null) throw new Error(`${program} ended:\n${output()}`)
			return isReady(output())
		}, WAIT_SECONDS)
	return { child, output, until, stop: () => stop('SIGKILL') }
}

const withValues = (config, values) =>
	config.replace(/^([\w-]+) = .*$/gm, (line, name) => (name in values ? `${name} = ${values[name]}` : line))

// As a phone does, a text with any character outside plain ASCII goes as UTF-16.
const asPayload = text =>
	/^[\x20-\x7e]+$/.test(text)
		? `text ${text}`
		: `ucs2 ${Buffer.from(text, 'utf16le').swap16().toString('hex').replace(/../g, '%$&')}`

/**
 * Starts real Kannel on loopback from the example configuration, with `fakesmsc` as a simulator of the
 * carrier. It delivers texts to the bank at `bankUrl`, which need not be listening yet.
 *
 * - `gateway`: the options of `createKannelGateway`
 * - `secret`: that of `inboundSmsRoutes`
 * - `text(from, words)`: a phone texts the short code
 * - `texts(phone)`: what ten digits have received, as `{from, to, text}`, newest first
 * - `failedDeliveries()`: how often Kannel has had to deliver a text again
 * - `stopSmsbox()`, `startSmsbox()`: an outage of the gateway
 */
export const startKannel = async ({ bankUrl, secret = randomBytes(24).toString('hex') }) => {
	const folder = await mkdtemp(join(tmpdir(), 'microcredit-kannel-'))
	const [file, spool] = ['kannel.conf', 'spool'].map(name => join(folder, name))
	const [adminPort, boxPort, carrierPort, sendPort] = await Promise.all(Array.from({ length: 4 }, freePort))
	const password = randomBytes(16).toString('hex')
	const config = withValues(await readFile(EXAMPLE, 'utf8'), {
		'admin-port': adminPort,
		'smsbox-port': boxPort,
		'sendsms-port': sendPort,
		'store-location': spool,
		'http-queue-delay': 1,
		port: carrierPort,
		password,
	}).replace(/http:\/\/kannel:[^/]+/, bankUrl.replace('://', `://kannel:${secret}@`))
	await Promise.all([writeFile(file, config), mkdir(spool)])

	const running = {}
	const startSmsbox = async () => {
		running.smsbox = launch(SMSBOX, ['-v', '0', file])
		await running.smsbox.until(output => output.includes('Connected to bearerbox') && isListening(sendPort))
	}
	const stop = async () => {
		await Promise.all(Object.values(running).map(program => program.stop()))
		await rm(folder, { recursive: true, force: true })
	}

	try {
		running.bearerbox = launch(BEARERBOX, ['-v', '1', file])
		await running.bearerbox.until(output => output.includes('Start-up done') && isListening(boxPort))
		await startSmsbox()
		// Unbuffered, or fakesmsc leaves all but the first of several quick lines unread.
		running.carrier = launch('stdbuf', ['-i0', FAKESMSC, '-H', HOST, '-r', carrierPort, '-i', '0.01'])
		await running.bearerbox.until(output => output.includes('Fakesmsc client connected'))
	} catch (error) {
		await stop()
		throw error
	}

	const received = () =>
		[...running.carrier.output().matchAll(/Got message \d+: <(\S+) (\S+) text (.*)>$/gm)]
			.map(([, from, to, text]) => ({ from, to, text }))
			.reverse()

	return {
		gateway: { url: `http://${HOST}:${sendPort}`, username: 'microcredit', password, shortCode: SHORT_CODE },
		secret,
		text: (from, words) => running.carrier.child.stdin.write(`${from} ${SHORT_CODE} ${asPayload(words)}\n`),
		texts: (phone = '') => received().filter(({ to }) => to.endsWith(phone)),
		failedDeliveries: () => running.smsbox.output().split('Retrying request').length - 1,
		stopSmsbox: () => running.smsbox.stop(),
		startSmsbox,
		stop,
	}
}
