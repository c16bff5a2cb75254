import { EXAMPLE_CORE } from '../../server/modes/sandbox/examples/staff.js'
import { httpClient } from './client.js'

/** The sandbox's core system. `create` posts under a new key, unless the body brings its own. */
export const coreClient = url => {
	const http = httpClient(`${url}/core`, EXAMPLE_CORE.secret)
	return {
		...http,
		create: (path, body) => http.post(path, { idempotencyKey: crypto.randomUUID(), ...body }),
	}
}
