// How long she waits for the bank on patchy data, where the phone has another way to serve her.
const DEFAULT_TIMEOUT_MS = 3000

/** A call's result, or undefined if it takes too long. The call itself carries on. */
export const withTimeout = (call, ms = DEFAULT_TIMEOUT_MS) =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(resolve, ms)
		call.then(resolve, reject).finally(() => clearTimeout(timer))
	})
