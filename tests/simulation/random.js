import { hash } from 'node:crypto'
import sum from 'lodash/sum.js'
import { v4 as uuid } from 'uuid'

/** Every choice in a run comes from here, so that its seed decides them all. */
export const createRandom = seed => {
	let draws = 0
	const bytes = () => hash('sha256', `${seed}:${draws++}`, 'buffer')
	const fraction = () => bytes().readUInt32BE() / 2 ** 32
	const between = (least, most) => least + Math.floor(fraction() * (most - least + 1))

	return {
		between,
		chance: probability => fraction() < probability,
		pick: items => items[between(0, items.length - 1)],
		key: () => uuid({ random: bytes().subarray(0, 16) }),

		/** One name from `{name: weight}`. */
		weighted: weights => {
			let left = between(1, sum(Object.values(weights)))
			return Object.keys(weights).find(name => (left -= weights[name]) <= 0)
		},
	}
}
