import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

/** When a file, or anything in a folder, last changed. 0 if it does not exist. */
export const modifiedAt = path => {
	const stats = statSync(path, { throwIfNoEntry: false })
	if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0
	return Math.max(stats.mtimeMs, ...readdirSync(path).map(name => modifiedAt(join(path, name))))
}
