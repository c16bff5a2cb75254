import swagger from '@fastify/swagger'
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod'
import once from 'lodash/once.js'
import pickBy from 'lodash/pickBy.js'
import { RefusalBody } from './fields.js'
import { nameRecords, operationIdOf, tagOf } from './names.js'

const bearer = { type: 'http', scheme: 'bearer' }

// OpenAPI lists parameters one by one, so their schema cannot be a reference to a named record.
const unnamed = schema => schema?.clone(schema.def)

const describeCall = ({ schema, ...call }) =>
	jsonSchemaTransform({
		...call,
		schema: schema && {
			operationId: operationIdOf(call.route.method, call.url),
			tags: [tagOf(call.url)],
			...schema,
			params: unnamed(schema.params),
			querystring: unnamed(schema.querystring),
			response: { ...schema.response, '4xx': RefusalBody },
		},
	})

const namesIn = value =>
	[...JSON.stringify(value).matchAll(/#\/components\/schemas\/(\w+)/g)].map(([, name]) => name)

// Each record comes in a form for requests and one for answers, and most are used in only one.
const withUsedRecords = source => {
	const { components, ...document } = jsonSchemaTransformObject(source)
	const used = new Set(namesIn(document.paths))
	for (const name of used) for (const part of namesIn(components.schemas[name])) used.add(part)
	return {
		...document,
		components: { ...components, schemas: pickBy(components.schemas, (schema, name) => used.has(name)) },
	}
}

/** Serves `/openapi.json`, generated from the schemas of the routes that are added after this. */
export const serveOpenApi = async app => {
	await app.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Microcredit API', version: '1' },
			components: { securitySchemes: { customer: bearer, advisor: bearer, core: bearer } },
		},
		transform: describeCall,
		transformObject: withUsedRecords,
	})
	const generate = once(() => nameRecords().then(() => app.swagger()))
	app.get('/openapi.json', { schema: { hide: true } }, () => generate())
}
