import swagger from '@fastify/swagger'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { RefusalBody } from './fields.js'

const bearer = { type: 'http', scheme: 'bearer' }

const withRefusals = ({ schema, ...route }) =>
	jsonSchemaTransform({
		...route,
		schema: schema && { ...schema, response: { ...schema.response, '4xx': RefusalBody } },
	})

/** Serves `/openapi.json`, generated from the schemas of the routes that are added after this. */
export const serveOpenApi = async app => {
	await app.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Microcredit API', version: '1' },
			components: { securitySchemes: { customer: bearer, advisor: bearer, core: bearer } },
		},
		transform: withRefusals,
	})
	app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger())
}
