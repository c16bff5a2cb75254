import { config } from '../config'
import { createClient } from './createClient'

export const client = createClient({ baseURL: config.apiUrl })

let clockOffsetMs = 0
client.observe(({ bankTime }) => {
	if (bankTime) clockOffsetMs = bankTime - Date.now()
})

/** The time by the bank's clock, as of its last answer. The phone's own clock can be wrong. */
export const bankNow = () => Date.now() + clockOffsetMs
