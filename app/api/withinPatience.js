// How long she waits for the bank on patchy data, where the phone has another way to serve her.
const PATIENCE_MS = 3000

/** A call's result, or undefined if it takes too long. The call itself carries on. */
export const withinPatience = (call, ms = PATIENCE_MS) =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(resolve, ms)
		call.then(resolve, reject).finally(() => clearTimeout(timer))
	})
