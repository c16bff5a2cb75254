import { addDays, bankDate, startOfBankDate } from '../../rules/calendar.js'
import { EXAMPLE_ADVISOR } from '../../server/modes/sandbox/examples/staff.js'
import { bodyOf, httpClient } from './client.js'

/** Moves the sandbox's clock to 09:00 of the next bank day, so that a test of "today" never meets midnight. */
export const advanceToMorning = async sandbox => {
	const now = await sandbox.advanceClock(0)
	return sandbox.advanceClock((startOfBankDate(addDays(bankDate(now), 1)) - now) / 1000 + 9 * 3600)
}

/** An advisor who is signed in to the desk's API. */
export const deskClient = async (url, { username, secret } = EXAMPLE_ADVISOR) => {
	const { token } = bodyOf(await httpClient(url).post('/desk/api/sign-in', { username, password: secret }))
	const api = httpClient(url, token)
	return {
		...api,
		token,
		queue: async () => bodyOf(await api.get('/desk/api/queue')),
		act: ({ id }, action) => api.post(`/desk/api/requests/${id}/actions`, { action }),
	}
}
