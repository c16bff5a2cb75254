/** How long she waits for the bank on patchy data, where the phone has another way to serve her. */
export const SHORT_WAIT_MS = 3000

/** A call's result, or undefined if it takes too long. The call itself carries on. */
export const withTimeout = (call, ms = SHORT_WAIT_MS) =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(resolve, ms)
		call.then(resolve, reject).finally(() => clearTimeout(timer))
	})
