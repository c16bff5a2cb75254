import { createStore } from 'zustand/vanilla'

// The bank stores these refusals against the key, so no other copy of the request can charge her.
// Any other answer (401, 403, 423, 429) speaks only for the copy that drew it.
const FINAL_STATUSES = [404, 409, 422]

/**
 * Sees each of one customer's payments through to a known end, across timeouts and restarts. It has
 * no screen and no phone in it, so the simulation runs this same code.
 *
 * - `calls`: from `paymentCalls`
 * - `vault`: `{read, write, remove}` for her one open payment, in storage that survives a kill
 * - `onOperation(operation, intent)`: called once for a payment that the bank turns out to have taken
 *
 * An intent is `{key, payment, ...}`, and is stored whole. In `store`, `open` is the intent whose key
 * has not ended, and `unconfirmed` says that a request with that key went unanswered.
 *
 * An outcome is one of:
 * - `{operation}`: the bank took it
 * - `{refusal}` or `{voided: true}`: it did not, and never will
 * - `{denied}`: this attempt was turned away, as for a wrong PIN, and the key is still open
 * - `{unconfirmed: true}`: nobody knows yet
 */
export const createPayer = ({ calls, vault, onOperation }) => {
	const store = createStore(() => ({ open: null, unconfirmed: false }))
	const isOpen = ({ key }) => store.getState().open?.key === key

	// In turn, so that removing one record can never overtake saving the next.
	let lastWrite = Promise.resolve()
	const inTurn = write => (lastWrite = lastWrite.then(write, write))

	let loading
	const load = () =>
		(loading ??= vault.read().then(
			saved => saved && store.setState({ open: saved.intent, unconfirmed: !saved.answered }),
			error => {
				loading = undefined
				throw error
			},
		))

	let lastEnd
	const end = async (intent, outcome) => {
		if (!isOpen(intent)) return outcome
		lastEnd = { key: intent.key, outcome }
		store.setState({ open: null, unconfirmed: false })
		if (outcome.operation) onOperation(outcome.operation, intent)
		// A record that stays behind is only looked up once more.
		await inTurn(vault.remove).catch(() => {})
		return outcome
	}

	/** What to say after an attempt that settled nothing. Something else may have settled it meanwhile. */
	const unsettled = (intent, outcome) => (lastEnd?.key === intent.key ? lastEnd.outcome : outcome)

	const isOperationOf = (intent, operation) => operation?.idempotencyKey === intent.key

	const lookUp = async intent => {
		const operation = await calls.lookUp(intent.key).catch(() => undefined)
		// A 404 proves nothing: the request may still be on its way.
		return isOperationOf(intent, operation)
			? end(intent, { operation })
			: unsettled(intent, { unconfirmed: true })
	}

	const voidKey = async intent => {
		const { voided, operation } = await calls.voidKey(intent.key).catch(() => ({}))
		if (voided === true) return end(intent, { voided })
		return isOperationOf(intent, operation)
			? end(intent, { operation })
			: unsettled(intent, { unconfirmed: true })
	}

	const send = async (intent, extras) => {
		// Saved as unanswered before it leaves, since a kill can come at any moment after.
		await inTurn(() => vault.write({ intent, answered: false }))
		if (lastEnd?.key === intent.key) return lastEnd.outcome
		store.setState({ open: intent })
		try {
			const operation = await calls.submit({ ...intent.payment, ...extras, idempotencyKey: intent.key })
			if (isOperationOf(intent, operation)) return await end(intent, { operation })
		} catch (error) {
			if (FINAL_STATUSES.includes(error.status)) return end(intent, { refusal: error })
			if (error.unanswered === false) {
				if (isOpen(intent) && !store.getState().unconfirmed) {
					await inTurn(() => vault.write({ intent, answered: true })).catch(() => {})
				}
				return unsettled(intent, { denied: error })
			}
		}
		if (isOpen(intent)) store.setState({ unconfirmed: true })
		return lookUp(intent)
	}

	const pay = async (intent, extras) => {
		await load()
		if (lastEnd?.key === intent.key) return lastEnd.outcome
		const { open, unconfirmed } = store.getState()
		if (open && !isOpen(intent)) {
			// No new payment starts until the last one is settled.
			const outcome = unconfirmed ? { unconfirmed } : await voidKey(open)
			if (outcome.unconfirmed) store.setState({ unconfirmed: true })
			if (!outcome.voided) return outcome
		}
		return send(intent, extras)
	}

	// One attempt at a time, so that a double tap is one request and a void never meets a half-saved one.
	let attempt
	const afterAttempt = async work => {
		await Promise.allSettled([attempt?.outcome])
		await load()
		const state = store.getState()
		return state.open ? work(state) : undefined
	}

	return {
		store,

		/**
		 * Sends an intent, or sends the open one again. `extras` (the PIN, a location) are never stored.
		 * It rejects only if the phone could not save the intent, and then nothing was sent.
		 */
		pay: (intent, extras) => {
			if (attempt?.key === intent.key) return attempt.outcome
			const outcome = Promise.allSettled([attempt?.outcome])
				.then(() => pay(intent, extras))
				.finally(() => attempt?.outcome === outcome && (attempt = undefined))
			attempt = { key: intent.key, outcome }
			return outcome
		},

		/** Voids the open payment. If it had already charged her, the outcome is its operation. */
		cancel: () => afterAttempt(({ open }) => voidKey(open)),

		/** For leaving the review: quietly voids the key, if every attempt with it was answered. */
		leave: key =>
			afterAttempt(({ open, unconfirmed }) => (open.key === key && !unconfirmed ? voidKey(open) : undefined)),

		/** For starting and reconnecting: finds out what became of the open payment. It never resends. */
		resume: async () => {
			const starting = !loading
			await load()
			const { open, unconfirmed } = store.getState()
			if (unconfirmed) return lookUp(open)
			return open && starting ? voidKey(open) : undefined
		},
	}
}
