import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'

/** The result of a promise that one of the server's timeouts must settle within `seconds`. */
export const within = (seconds, promise) =>
	Promise.race([
		promise,
		sleep(seconds * 1000, null, { ref: false }).then(() => assert.fail(`Not done in ${seconds} s`)),
	])
