import { fileURLToPath } from 'node:url'
import serveFiles from '@fastify/static'
import { z } from 'zod'
import { act } from '../../banking/desk/actions.js'
import { readQueue } from '../../banking/desk/queue.js'
import { authenticateAdvisor, signInAdvisor, signOutAdvisor } from '../../banking/desk/sessions.js'
import { bearerToken } from '../http/caller.js'
import { idParams } from '../http/fields.js'
import { Credentials, DeskAction, DeskSession, Queue } from './schemas.js'

const PAGE = fileURLToPath(new URL('../../../desk', import.meta.url))

// The page shows what strangers texted, so it runs nothing but its own files.
const CONTENT_POLICY =
	"default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; img-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

const pageRoutes = async app => {
	app.addHook(
		'onSend',
		async (request, reply) => void reply.header('content-security-policy', CONTENT_POLICY),
	)
	await app.register(serveFiles, { root: PAGE, prefix: '/desk/', wildcard: false, index: false })
	for (const path of ['/desk', '/desk/'])
		app.get(path, { schema: { hide: true } }, (request, reply) => reply.sendFile('index.html'))
}

const advisorRoutes = async (app, { context }) => {
	const security = [{ advisor: [] }]
	app.decorateRequest('advisor')
	app.addHook('onRequest', async request => {
		request.advisor = await authenticateAdvisor(context, bearerToken(request))
	})

	app.get(
		'/queue',
		{
			schema: { summary: "Open requests by due time, and today's share", security, response: { 200: Queue } },
		},
		({ advisor }) => readQueue(context, advisor),
	)

	app.post(
		'/requests/:id/actions',
		{
			schema: {
				summary: 'Claim a request, or record what came of the claim',
				security,
				params: idParams,
				body: DeskAction,
				response: { 200: z.object({}) },
			},
		},
		async ({ advisor, params, body }) => {
			await act(context, advisor, params.id, body.action)
			return {}
		},
	)

	app.post(
		'/sign-out',
		{ schema: { summary: 'End this desk token', security, response: { 200: z.object({}) } } },
		async request => {
			await signOutAdvisor(context, bearerToken(request))
			return {}
		},
	)
}

/** The advisors' page at `/desk`, and its API. */
export const deskRoutes = async (app, { context }) => {
	app.register(pageRoutes)
	app.register(advisorRoutes, { context, prefix: '/desk/api' })
	app.post(
		'/desk/api/sign-in',
		{
			schema: {
				summary: "Exchange an advisor's password for a desk token",
				body: Credentials,
				response: { 200: DeskSession },
			},
		},
		({ body }) => signInAdvisor(context, body),
	)
}
