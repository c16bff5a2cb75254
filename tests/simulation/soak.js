import assert from 'node:assert/strict'
import { randomInt } from 'node:crypto'
import { setTimeout as delay } from 'node:timers/promises'
import { program } from 'commander'
import countBy from 'lodash/countBy.js'
import { startPostgres } from '../live/postgres.js'
import { startKillableServer } from './killableServer.js'
import { playStory } from './story.js'
import { createFastTimeline } from './timeline.js'
import { createWorld } from './world.js'

const SPEED_UP = 50
const HARSHNESS = 0.2
const STALL_MS = 120_000

const until = async (isReached, progress) => {
	let last = { value: progress(), at: Date.now() }
	while (!isReached()) {
		await delay(2)
		if (progress() !== last.value) last = { value: progress(), at: Date.now() }
		assert.ok(Date.now() - last.at < STALL_MS, 'No payment has gone through for two minutes')
	}
}

/** Kills the server at even steps on the way to `payments` receipts, each time with payments in flight. */
const killUnderLoad = async ({ diary, server }, { payments, kills }, cutOff) => {
	const receipts = () => diary.receipts
	for (let kill = 1; kill <= kills; kill++) {
		await until(() => receipts() >= (payments * kill) / (kills + 1) && server.inFlight() > 0, receipts)
		cutOff.push(server.inFlight())
		console.log(
			`${Math.round(process.uptime())} s: kill -9 number ${kill}, at ${receipts()} receipts, with ${cutOff.at(-1)} payments in flight`,
		)
		await server.killAndRestart()
	}
	await until(() => receipts() >= payments, receipts)
}

const soak = async ({ seed, customers, ...goal }) => {
	console.log(`Seed ${seed}`)
	const postgres = await startPostgres()
	const world = createWorld({ seed, harshness: HARSHNESS, timeline: createFastTimeline(SPEED_UP) })
	world.server = await startKillableServer(postgres.url)
	const startedAt = Date.now()
	const cutOff = []
	try {
		const operations = await playStory(world, { customers, storm: () => killUnderLoad(world, goal, cutOff) })
		console.table(Object.fromEntries(Object.entries(world.met).sort()))
		console.table({
			'payments started': world.diary.entries.size,
			operations: operations.length,
			...countBy(operations, 'status'),
			kills: cutOff.length,
			'payments in flight at a kill, fewest': Math.min(...cutOff),
			'payments in flight at a kill, most': Math.max(...cutOff),
			'5xx answers from the server': world.server.failures(),
			seconds: Math.round((Date.now() - startedAt) / 1000),
		})
		console.log('Every invariant held: nothing was lost, and nothing was repeated.')
	} finally {
		await world.server.stop()
		await postgres.stop()
	}
}

await program
	.description('Simulated customers pay a real server on PostgreSQL, which is killed again and again')
	.option('--payments <count>', 'how many payments must end in a receipt', Number, 100_000)
	.option('--kills <count>', 'how many times the server gets kill -9', Number, 20)
	.option('--customers <count>', 'how many customers pay at once', Number, 250)
	.option('--seed <text>', 'seeds the choices; the timing differs on every run', String(randomInt(2 ** 32)))
	.action(soak)
	.parseAsync()
