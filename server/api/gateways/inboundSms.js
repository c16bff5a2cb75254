import { z } from 'zod'
import { receiveText } from '../../banking/sms/inbox.js'
import { unauthorized } from '../../platform/refusal.js'
import { digest, sameHash } from '../../platform/secrets.js'

/** Above the longest text that SMS can carry: 255 joined segments. */
export const TEXT_BODY_LIMIT = 128 * 1024

/** What a gateway says of a text, apart from its words. */
export const TextEnvelope = z.object({
	id: z
		.string()
		.regex(/^[\x20-\x7e]{1,200}$/)
		.describe("The gateway's id, which is the same when it delivers the text again"),
	from: z.string().max(200),
})

const passwordOf = ({ headers }) => {
	const encoded = /^Basic +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? ''
	return Buffer.from(encoded, 'base64')
		.toString()
		.replace(/^[^:]*:?/, '')
}

// One accent outside the GSM alphabet, as in "ayúda", makes a phone send the whole text as UTF-16.
const decode = async ({ headers }, bytes) =>
	new TextDecoder(/utf-16|ucs-?2/i.test(headers['content-type']) ? 'utf-16be' : 'utf-8').decode(bytes)

/**
 * The route that Kannel posts incoming texts to, with `secret` as its HTTP Basic password. It answers
 * only once the text is stored. A failure is a 5xx, on which Kannel delivers the text again.
 */
export const inboundSmsRoutes = async (app, { context, secret }) => {
	if (!secret) throw new Error('The route for incoming texts needs a secret')
	app.removeAllContentTypeParsers()
	app.addContentTypeParser('*', { parseAs: 'buffer' }, decode)

	app.post(
		'/sms/inbound',
		{
			bodyLimit: TEXT_BODY_LIMIT,
			onRequest: async request => {
				if (!sameHash(digest(passwordOf(request)), digest(secret))) throw unauthorized()
			},
			schema: {
				summary: 'The SMS gateway delivers a text, as the body. Its secret is the HTTP Basic password',
				querystring: TextEnvelope,
			},
		},
		async ({ query, body }, reply) => {
			await receiveText(context, { ...query, text: body ?? '' })
			return reply.code(202).send()
		},
	)
}
