import { NETWORK_TYPES } from '../../rules/operationTypes.js'
import { MINUTE, SECOND } from './timeline.js'

const LOCK_OUT_SECONDS = 31 * 60
const DAY_SECONDS = 24 * 60 * 60

/** Posts to one of the sandbox's controls. Gives its answer, or nothing if the server was down. */
const control = async (world, path, body) => {
	const reply = await world.atOnce(() =>
		world.server.receive({ method: 'post', url: `/sandbox${path}`, body }),
	)
	return reply?.status === 200 ? reply.body : undefined
}

/** Has the network report on an operation. */
export const report = async (world, { id, concept }, status) => {
	world.diary.reported(concept, status)
	const operation = await control(world, `/operations/${id}`, { status })
	if (!operation) return
	world.note(`${status} reported on ${world.diary.statusOf(concept)}`, concept)
	world.diary.shown(operation)
}

/** Most pending operations, and some that have ended, get reports: repeated, late or contradictory. */
export const hearFromNetworkLater = (world, operation) => {
	const { random } = world
	if (!NETWORK_TYPES.includes(operation.type)) return
	if (!(operation.status === 'pending' ? random.chance(0.95) : world.isUnlucky(0.4))) return

	const keepReporting = async () => {
		let status
		for (let left = random.between(1, 3); left; left--) {
			await world.pause(SECOND, 3 * MINUTE)
			if (!status || random.chance(0.4)) status = random.pick(['completed', 'rejected', 'returned'])
			await report(world, operation, status)
		}
	}
	world.follow(keepReporting())
}

/** Moves the bank's clock past any lock-out. */
export const skipLockOut = world => control(world, '/clock', { advanceSeconds: LOCK_OUT_SECONDS })

/** Until `isOver()`, changes how the networks answer, and moves the bank's clock over lock-outs and days. */
export const changeTheWeather = async (world, isOver) => {
	while (!isOver()) {
		await world.pause(15 * SECOND, 45 * SECOND)
		const answer = world.random.weighted({ complete: 6, hold: 2, reject: 2 })
		await control(world, '/network', { answer })
		if (world.random.chance(0.06)) {
			world.note('day changes')
			await control(world, '/clock', { advanceSeconds: DAY_SECONDS })
		} else if (world.random.chance(0.12)) await skipLockOut(world)
	}
}
