import chunk from 'lodash/chunk.js'

const GROUP_SIZE = 10

/** Maps items through async `work`, a few at a time. */
export const inGroups = async (items, work) => {
	const results = []
	for (const group of chunk(items, GROUP_SIZE)) results.push(...(await Promise.all(group.map(work))))
	return results
}
