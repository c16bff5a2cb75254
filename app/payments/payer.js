import { createStore } from 'zustand/vanilla'

// These say that the payment cannot be made. Any other answer (401, 403, 423, 429) speaks only for
// the copy of the request that drew it.
const REFUSAL_STATUSES = [404, 409, 422]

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
 * - `{operation}`: the bank took it, or took the payment before it, and then this one was not sent
 * - `{refusal}` or `{voided: true}`: it did not, and never will
 * - `{denied}`: this attempt was turned away, as for a wrong PIN, and the key is still open
 * - `{unconfirmed: true}`: nobody knows yet
 */
export const createPayer = ({ calls, vault, onOperation }) => {
	const store = createStore(() => ({ open: null, unconfirmed: false }))
	const isOpen = ({ key }) => store.getState().open?.key === key

	const markUnconfirmed = intent => isOpen(intent) && store.setState({ unconfirmed: true })

	// While paused, the vault and the token may belong to another payer, and no receipt can be shown.
	let isPaused = false
	const unlessPaused = async work => {
		if (isPaused) throw new Error('The payer is paused')
		return work()
	}

	// In turn, so that removing one record can never overtake saving the next.
	let lastWrite = Promise.resolve()
	const inTurn = write => (lastWrite = Promise.allSettled([lastWrite]).then(() => unlessPaused(write)))

	// A key that she walked away from after its every attempt was answered.
	let abandonedKey

	let loading
	const load = () =>
		(loading ??= vault.read().then(
			saved => {
				if (saved?.answered) abandonedKey = saved.intent.key
				if (saved) store.setState({ open: saved.intent, unconfirmed: !saved.answered })
			},
			error => {
				loading = undefined
				throw error
			},
		))

	let lastEnd, lastCharge
	const end = async (intent, outcome) => {
		if (!isOpen(intent)) return outcome
		if (isPaused) {
			markUnconfirmed(intent)
			return outcome
		}
		lastEnd = { key: intent.key, outcome }
		if (outcome.operation) lastCharge = outcome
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
		const operation = await unlessPaused(() => calls.lookUp(intent.key)).catch(() => undefined)
		// A 404 proves nothing: the request may still be on its way.
		return isOperationOf(intent, operation)
			? end(intent, { operation })
			: unsettled(intent, { unconfirmed: true })
	}

	const voidKey = async (intent, onceVoided = { voided: true }) => {
		const { voided, operation } = await unlessPaused(() => calls.voidKey(intent.key)).catch(() => ({}))
		if (voided === true) return end(intent, onceVoided)
		return isOperationOf(intent, operation)
			? end(intent, { operation })
			: unsettled(intent, { unconfirmed: true })
	}

	// The bank names the key in a refusal that it stored against it. Any other, such as a gateway's 404,
	// says nothing of the other copies, so only a void can show that she was not charged.
	const refuse = async (intent, refusal) => {
		if (refusal.details.idempotencyKey === intent.key) return end(intent, { refusal })
		const outcome = await voidKey(intent, { refusal })
		markUnconfirmed(intent)
		return outcome
	}

	const send = async (intent, extras) => {
		// Saved as unanswered before it leaves, since a kill can come at any moment after.
		await inTurn(() => vault.write({ intent, answered: false }))
		if (lastEnd?.key === intent.key) return lastEnd.outcome
		store.setState({ open: intent })
		try {
			const request = { ...intent.payment, ...extras, idempotencyKey: intent.key }
			const operation = await unlessPaused(() => calls.submit(request))
			if (isOperationOf(intent, operation)) return await end(intent, { operation })
		} catch (error) {
			if (REFUSAL_STATUSES.includes(error.status)) return refuse(intent, error)
			if (error.unanswered === false) {
				if (isOpen(intent) && !store.getState().unconfirmed) {
					await inTurn(() => vault.write({ intent, answered: true })).catch(() => {})
				}
				return unsettled(intent, { denied: error })
			}
		}
		markUnconfirmed(intent)
		return lookUp(intent)
	}

	const pay = async (intent, extras, lastChargeAtConfirm) => {
		await load()
		if (lastEnd?.key === intent.key) return lastEnd.outcome
		const { open, unconfirmed } = store.getState()
		if (open && !isOpen(intent)) {
			// No new payment starts until the last one is settled.
			const outcome = unconfirmed ? { unconfirmed } : await voidKey(open)
			markUnconfirmed(open)
			if (outcome.unconfirmed) return outcome
		}
		// She confirmed without knowing that the last one went through, so this may well be it again.
		return lastCharge === lastChargeAtConfirm ? send(intent, extras) : lastCharge
	}

	// One attempt at a time, so that a double tap is one request and a void never meets a half-saved one.
	let attempt
	const afterAttempt = async work => {
		await Promise.allSettled([attempt?.outcome])
		await load()
		return work(store.getState())
	}

	return {
		store,

		/**
		 * Sends an intent, or sends the open one again. `extras` (the PIN, a location) are never stored.
		 * It rejects only if the phone could not save the intent, and then nothing was sent.
		 */
		pay: (intent, extras) => {
			if (attempt?.key === intent.key) return attempt.outcome
			const lastChargeAtConfirm = lastCharge
			const outcome = Promise.allSettled([attempt?.outcome])
				.then(() => pay(intent, extras, lastChargeAtConfirm))
				.finally(() => attempt?.outcome === outcome && (attempt = undefined))
			attempt = { key: intent.key, outcome }
			return outcome
		},

		/** Voids the open payment. If it had already charged her or been refused, that is the outcome. */
		cancel: () => afterAttempt(({ open }) => (open ? voidKey(open) : lastEnd?.outcome)),

		/** For leaving the review: quietly voids the key, if every attempt with it was answered. */
		leave: key =>
			afterAttempt(({ open, unconfirmed }) => {
				if (open?.key !== key || unconfirmed) return undefined
				abandonedKey = key
				return voidKey(open)
			}),

		/** For when her screens go, as at sign-out: leaves the open payment saved, and does nothing until `resume`. */
		pause: () => {
			isPaused = true
		},

		/** For starting and reconnecting: finds out what became of the open payment. It never resends. */
		resume: async () => {
			isPaused = false
			await load()
			const { open, unconfirmed } = store.getState()
			if (unconfirmed) return lookUp(open)
			return open && open.key === abandonedKey ? voidKey(open) : undefined
		},
	}
}
