import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

const quoted = value => `'${String(value).replaceAll("'", `'\\''`)}'`

/**
 * The shell commands of a page under docs/, from one heading up to another or to the end, as they
 * are written. A line marked `# yours` gets its value from `yours`, as a reader would give it.
 */
export const commandsOf = (page, { from, to, yours = {} }) => {
	const text = readFileSync(new URL(`../../docs/${page}`, import.meta.url), 'utf8')
	const placeOf = heading => {
		assert.ok(text.includes(`# ${heading}\n`), `${page} has no heading "${heading}"`)
		return text.indexOf(`# ${heading}\n`)
	}
	return [...text.slice(placeOf(from), to && placeOf(to)).matchAll(/^```sh\n(.*?)^```$/gms)]
		.map(([, commands]) => commands)
		.join('')
		.replace(/^((?:export )?(\w+))=.* # yours.*$/gm, (line, start, name) => {
			assert.ok(name in yours, `${page} asks for ${name}`)
			return `${start}=${quoted(yours[name])}`
		})
}
