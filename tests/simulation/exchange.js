import { request as httpRequest } from 'node:http'
import { json } from 'node:stream/consumers'
import maxBy from 'lodash/maxBy.js'
import times from 'lodash/times.js'

// node:http takes less processor time than `fetch`, which counts over the soak's many requests.
const send = async (address, { method, url, token, body }) => {
	const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) }
	const response = await new Promise((resolve, reject) =>
		httpRequest(address + url, { method, headers }, resolve)
			.on('error', reject)
			.end(JSON.stringify(body)),
	)
	return { status: response.statusCode, body: await json(response) }
}

/**
 * Sends copies of `{method, url, token, body}` together to the server at `address`. Gives a reply, or
 * nothing if the connection failed. The highest status is kept, whichever copy won the race.
 */
export const exchange = async (address, request, copies = 1) =>
	maxBy(await Promise.all(times(copies, () => send(address, request).catch(() => undefined))), 'status')
