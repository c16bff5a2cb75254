import assert from 'node:assert/strict'
import { basename } from 'node:path'
import { test } from 'node:test'
import { inScratchFolder, linkedLibraries, list, read, run } from './project.js'

const libraries = await linkedLibraries()
const namesOf = some => some.map(({ name }) => name)

test('every native library is autolinked on both platforms', () => {
	assert.ok(namesOf(libraries).includes('react-native-keychain'))
	assert.deepEqual(namesOf(libraries.filter(({ platforms }) => !platforms.android || !platforms.ios)), [])
})

test("each library's peer ranges accept the installed versions", () =>
	assert.doesNotReject(run('npm', 'ls', 'react', 'react-native', 'react-native-worklets')))

test('no library links an SDK that reports to its vendor', () => {
	const buildFiles = ({ android, ios }) => [
		...list(android.sourceDir)
			.filter(file => /\.gradle(\.kts)?$/.test(file))
			.map(file => `${android.sourceDir}/${file}`),
		ios.podspecPath,
	]
	const reporting = libraries.filter(({ platforms }) =>
		buildFiles(platforms).some(file => /mlkit|firebase|analytics|crashlytics/i.test(read(file))),
	)
	assert.deepEqual(namesOf(reporting), [])
})

test("codegen turns every library's specs into Android and iOS sources", () =>
	inScratchFolder(async folder => {
		const codegen = 'node_modules/react-native/scripts/generate-codegen-artifacts.js'
		await run(process.execPath, codegen, '--path=.', '--targetPlatform=all', `--outputPath=${folder}`)
		const generated = output => list(`${folder}/${output}`, { recursive: true }).map(path => basename(path))
		const [android, ios] = [generated('android'), generated('build/generated/ios')]

		const specs = libraries
			.map(({ root }) => JSON.parse(read(`${root}/package.json`)).codegenConfig)
			.filter(spec => spec && !spec.includesGeneratedCode)
		assert.notEqual(specs.length, 0)
		assert.deepEqual(
			namesOf(specs.filter(({ name }) => !android.includes(`${name}.h`) || !ios.includes(name))),
			[],
		)
	}))
