import { createDiary } from './diary.js'
import { createRandom } from './random.js'

/**
 * What all the actors of one run share. Faults happen until `isCalm`, and `harshness` scales how
 * often. `met` counts each kind of fault
 * and outcome, and `onNote` hears them in order. `planted` holds a test's deliberate bugs.
 */
export const createWorld = ({ seed, timeline, harshness = 1, planted = {}, onNote }) => {
	const random = createRandom(seed)
	const tasks = new Set()
	let fail
	const failed = new Promise((resolve, reject) => (fail = reject))

	const world = {
		...timeline,
		random,
		planted,
		diary: createDiary(),
		met: {},
		isCalm: false,

		note: (what, ...details) => {
			world.met[what] = (world.met[what] ?? 0) + 1
			onNote?.(what, ...details)
		},

		isUnlucky: probability => !world.isCalm && random.chance(probability * harshness),

		/** Whether a fault of this likelihood strikes now. */
		strikes: (fault, probability) => {
			const struck = world.isUnlucky(probability)
			if (struck) world.note(fault)
			return struck
		},

		pause: (leastMs, mostMs) => timeline.sleep(random.between(leastMs, mostMs)),

		/** Follows something that nobody waits for, such as a delayed request. */
		follow: promise => {
			const task = promise.catch(fail).finally(() => tasks.delete(task))
			tasks.add(task)
		},

		/** Waits until all that is followed has ended. */
		atRest: async () => {
			while (tasks.size) await Promise.all(tasks)
		},

		/** Plays a story on the timeline. It fails as soon as anything that is followed does. */
		play: story => timeline.run(Promise.race([story(), failed])),
	}
	return world
}
