import { readdir } from 'node:fs/promises'
import camelCase from 'lodash/camelCase.js'
import once from 'lodash/once.js'
import upperFirst from 'lodash/upperFirst.js'
import { z } from 'zod'

// The names in the OpenAPI document. They follow from the routes and the code, so a new route needs no line here.

const API_FOLDER = new URL('../', import.meta.url)

/** The method and the path, with one of a kind in the singular: `GET /accounts/:id/movements` is `getAccountMovements`. */
export const operationIdOf = (method, url) =>
	camelCase(`${method} ${url.replace('/desk/api/', '/desk/').replace(/s?\/:\w+/g, '')}`)

/** The first word of the path, such as `core`, `desk` or `payees`. */
export const tagOf = url => url.split('/')[1]

// A shared record takes its plain name before a caller's record of the same name can.
const sharedFirst = (a, b) => b.startsWith('schemas') - a.startsWith('schemas') || (a < b ? -1 : 1)

/** Names each schema that a file of the API exports with a capital, such as `Account`, after its export. */
export const nameRecords = once(async () => {
	const files = (await readdir(API_FOLDER, { recursive: true })).filter(file => /(?<!\.test)\.js$/.test(file))
	const taken = new Set()
	for (const file of files.sort(sharedFirst)) {
		for (const [name, schema] of Object.entries(await import(new URL(file, API_FOLDER)))) {
			if (!/^[A-Z][a-z]/.test(name) || !(schema instanceof z.ZodType) || schema.meta()?.id) continue
			const id = taken.has(name) ? upperFirst(/^\w+/.exec(file)[0]) + name : name
			taken.add(id)
			z.globalRegistry.add(schema, { ...schema.meta(), id })
		}
	}
})
