const TIMEOUT_MS = 10_000
const TOKEN = 'desk-token'

let clockOffsetMs = 0

/** The time by the bank's clock, which the countdowns follow. */
export const bankNow = () => Date.now() + clockOffsetMs

/** The token lasts as long as the tab. */
export const isSignedIn = () => sessionStorage.getItem(TOKEN) !== null

/** Resolves to the answer, or rejects with `{code}`, which is `unreachable` when none came. */
const call = async (path, body) => {
	let response, answer
	try {
		response = await fetch(`/desk/api/${path}`, {
			method: body ? 'POST' : 'GET',
			headers: {
				authorization: `Bearer ${sessionStorage.getItem(TOKEN)}`,
				'content-type': 'application/json',
			},
			body: JSON.stringify(body),
			signal: AbortSignal.timeout(TIMEOUT_MS),
		})
		answer = await response.json()
	} catch {
		throw { code: 'unreachable' }
	}
	if (answer.code === 'unauthorized') sessionStorage.removeItem(TOKEN)
	if (!response.ok) throw answer
	return answer
}

export const signIn = async credentials =>
	sessionStorage.setItem(TOKEN, (await call('sign-in', credentials)).token)

/** The token is forgotten even if the server cannot be told. */
export const signOut = () => {
	call('sign-out', {}).catch(() => {})
	sessionStorage.removeItem(TOKEN)
}

export const readQueue = async () => {
	const queue = await call('queue')
	clockOffsetMs = Date.parse(queue.now) - Date.now()
	return queue
}

export const act = (request, action) => call(`requests/${request.id}/actions`, { action })
