// Copies the package's version into the Xcode project. `npm version` runs this; Gradle reads it for itself.
import { readFileSync, writeFileSync } from 'node:fs'

const PROJECT = 'ios/Microcredit.xcodeproj/project.pbxproj'
const { version } = JSON.parse(readFileSync('package.json'))

writeFileSync(
	PROJECT,
	readFileSync(PROJECT, 'utf8').replace(
		/(MARKETING_VERSION|CURRENT_PROJECT_VERSION) = .*;/g,
		`$1 = ${version};`,
	),
)
