import { fileURLToPath } from 'node:url'
import serveFiles from '@fastify/static'

const BUILT = fileURLToPath(new URL('../../../dist/desk', import.meta.url))

// The page shows what strangers texted, so it runs nothing but its own files.
const CONTENT_POLICY =
	"default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; connect-src 'self'; " +
	"img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

/** The advisors' page, as Vite built it from `desk/`. */
export const pageRoutes = async app => {
	app.addHook(
		'onSend',
		async (request, reply) => void reply.header('content-security-policy', CONTENT_POLICY),
	)
	// An asset's name changes with its content.
	await app.register(serveFiles, {
		root: `${BUILT}/assets`,
		prefix: '/desk/assets/',
		index: false,
		immutable: true,
		maxAge: '1y',
	})
	for (const path of ['/desk', '/desk/']) {
		app.get(path, { schema: { hide: true } }, (request, reply) =>
			reply.sendFile('index.html', BUILT, { cacheControl: false }),
		)
	}
}
