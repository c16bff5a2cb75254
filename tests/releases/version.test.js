import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { spawnCli } from '../support/process.js'

const read = path => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8')
const { version } = JSON.parse(read('package.json'))

test("the command, both native projects and the changelog have the package's version", async () => {
	assert.deepEqual(await spawnCli(['--version']).ended, { code: 0, output: `${version}\n` })
	const inXcode = read('ios/Microcredit.xcodeproj/project.pbxproj').match(
		/(?<=(MARKETING|CURRENT_PROJECT)_VERSION = ).*(?=;)/g,
	)
	assert.deepEqual(inXcode, Array(4).fill(version))
	assert.match(read('android/app/build.gradle'), /appVersion = .*package\.json[^]*versionName appVersion/)
	assert.equal(/^## (.*)$/m.exec(read('CHANGELOG.md'))[1], version)
})
