import Fastify, { LogController } from 'fastify'
import { serializerCompiler } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { signInRoutes } from './auth/routes.js'
import { coreRoutes } from './core/routes.js'
import { customerApi } from './customerApi.js'
import { deskRoutes } from './desk/routes.js'
import { answerError, answerNotFound, validatorCompiler } from './http/errors.js'
import { serveOpenApi } from './http/openapi.js'

const BODY_LIMIT = 16 * 1024

// Many clients label a POST as JSON even when it has no body.
const acceptEmptyJson = app => {
	const parse = app.getDefaultJsonParser('error', 'error')
	app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
		body ? parse(request, body, done) : done(null, undefined),
	)
}

/** The HTTP API over a bank, the same in both modes. The caller may add to it before it listens. */
export const buildApp = async (bank, fastifyOptions) => {
	const app = Fastify({
		loggerInstance: bank.log,
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: BODY_LIMIT,
		frameworkErrors: answerError,
		...fastifyOptions,
	})
	app.setValidatorCompiler(validatorCompiler)
	app.setSerializerCompiler(serializerCompiler)
	app.setErrorHandler(answerError)
	app.setNotFoundHandler(answerNotFound)
	acceptEmptyJson(app)

	// The app's countdowns follow this header, since a phone's own clock can be wrong.
	app.addHook('onSend', (request, reply, payload, done) => {
		reply.header('bank-time', +bank.clock.now())
		if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store')
		done()
	})

	await serveOpenApi(app)
	app.get(
		'/health',
		{ schema: { summary: 'Whether the server is up', response: { 200: z.object({ ok: z.boolean() }) } } },
		() => ({ ok: true }),
	)
	for (const routes of [signInRoutes, customerApi, deskRoutes, coreRoutes]) app.register(routes, { bank })
	return app
}
