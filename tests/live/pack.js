import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { temporaryFolder } from './temporaryFolder.js'
import { runCommands } from './terminal.js'

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url))

/** The path of `npm pack`'s tarball of this checkout. */
export const packTarball = async () => {
	const folder = temporaryFolder()
	await runCommands('npm pack --pack-destination "$FOLDER"', { cwd: CHECKOUT, env: { FOLDER: folder } })
	return join(folder, readdirSync(folder)[0])
}

/** The URL of a new git repository that holds this checkout as it is now, committed or not. */
export const packRepository = async () => {
	const folder = temporaryFolder()
	await runCommands(
		`git init --quiet --bare "$GIT_DIR"
		git --work-tree=. add --all
		git --work-tree=. -c user.name=Test -c user.email=test@example.com commit --quiet --message Snapshot`,
		{ cwd: CHECKOUT, env: { GIT_DIR: folder, GIT_CONFIG_GLOBAL: '/dev/null' } },
	)
	return `git+file://${folder}`
}
