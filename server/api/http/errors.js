import omitBy from 'lodash/omitBy.js'
import once from 'lodash/once.js'
import { z } from 'zod'
import { notFound, Refusal } from '../../platform/refusal.js'

const invalid = (message, field) => new Refusal(400, 'invalid_request', message, { field })

const refusalOf = ({ path, keys, message, params }) => {
	const field = [...path, ...(keys?.slice(0, 1) ?? [])].join('.') || undefined
	return params?.problem
		? new Refusal(422, params.problem, message, { field, ...params.about })
		: invalid(message, field)
}

// On first use, so that a start does not wait for every route's schemas.
const compiled = schema => once(() => z.compile(schema))

// `?cursor&from=` is how many clients write a field that they leave out.
const withoutBlanks = query => omitBy(query, value => value === '')

/** Fastify's validator for zod schemas. The first fault becomes the answer, with its field. */
export const validatorCompiler = ({ schema, httpPart }) => {
	const parser = compiled(schema)
	return input => {
		const { data, error } = parser().safeParse(httpPart === 'querystring' ? withoutBlanks(input) : input)
		return error ? { error: refusalOf(error.issues[0]) } : { value: data }
	}
}

/** Fastify's serializer for zod schemas. An answer is checked, and carries only the fields that its schema names. */
export const serializerCompiler = ({ schema }) => {
	const parser = compiled(schema)
	return answer => JSON.stringify(parser().parse(answer))
}

export const rateLimited = () => new Refusal(429, 'rate_limited', 'Too many requests. Try again in a minute')

const asRefusal = error => {
	if (error instanceof Refusal) return error
	if (error.statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large')
	if (error.statusCode >= 400 && error.statusCode < 500) return invalid('The request could not be read')
}

/** Answers every error as `{code, message}`. Only a fault of ours is a 5xx, and only that is logged. */
export const answerError = (error, request, reply) => {
	const refusal = asRefusal(error)
	if (refusal) return reply.code(refusal.status).send(refusal.body)
	request.log.error({ err: error, req: request }, 'request failed')
	return reply.code(500).send({ code: 'server_error', message: 'Something went wrong on our side' })
}

export const answerNotFound = (request, reply) => answerError(notFound(), request, reply)
