// Bundles a module with the app's Metro and Babel settings, and runs it in Meta's command-line Hermes.
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import Metro from 'metro'
import { hermesProgram, inScratchFolder, ROOT, run } from '../project.js'

const VM = hermesProgram('hermes')

/** hermes-engine-cli has no VM for Linux on Arm. */
export const hasHermes = Boolean(VM)

const IN_PLACE_OF = { 'node:test': 'nodeTest.js', 'node:assert/strict': 'nodeAssert.js' }

const resolveRequest = (context, name, platform) =>
	name in IN_PLACE_OF
		? { type: 'sourceFile', filePath: join(import.meta.dirname, IN_PLACE_OF[name]) }
		: context.resolveRequest(context, name, platform)

/** The script that runs `entry`, a path from the project's root, with nothing of React Native around it. */
export const bundle = async entry => {
	const config = Metro.mergeConfig(await Metro.loadConfig({ cwd: ROOT }), {
		reporter: { update: () => {} },
		transformer: { unstable_allowRequireContext: true },
		resolver: { resolveRequest, useWatchman: false },
		serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
	})
	const { code } = await Metro.runBuild(config, { entry, platform: 'android', dev: false, minify: false })
	return code
}

/** Runs a script in Hermes, and gives the JSON that it printed. */
export const runInHermes = script =>
	inScratchFolder(async folder => {
		const file = join(folder, 'script.js')
		await writeFile(file, script)
		return JSON.parse(await run(join(ROOT, 'node_modules/hermes-engine-cli', VM), '-w', '-O', file))
	})
