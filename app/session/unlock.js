import { PIN_TRIES } from '../../rules/pin'
import { accountsQuery } from '../api/accounts'
import { verifyPin } from '../api/auth'
import { queryClient } from '../api/cache'
import { bankNow } from '../api/client'
import { CallError } from '../api/createClient'
import { withTimeout } from '../api/withTimeout'
import { connectivity } from './connectivity'
import { hashPin, pinMatches } from './pinHash'
import { amendSignIn, heldSignIn, lockSession, noteOnSignIn, openSession, signOut } from './session'

/** How long a remembered lock-out has left: 0 without one, and Infinity if only a reset ends it. */
export const lockoutLeftMs = lockout => {
	if (!lockout) return 0
	const { lockedUntil } = lockout.details
	return lockedUntil ? Math.max(0, Date.parse(lockedUntil) - bankNow()) : Infinity
}

/** The bank's answer, or undefined if none comes in time. It rejects if the bank says no. */
const ifInTime = answer =>
	withTimeout(answer, connectivity.getState().online ? undefined : 0).catch(error => {
		if (!error.unanswered) throw error
	})

const openWithServerAnswer = async (pin, { user, accounts }) => {
	const signIn = heldSignIn()
	if (!signIn) return
	queryClient.setQueryData(accountsQuery.queryKey, accounts)
	noteOnSignIn({ user, lockout: null, misses: 0 })
	await openSession()
	if (!signIn.pinHash) noteOnSignIn({ pinHash: await hashPin(pin) })
}

const openWithSavedPinHash = async pin => {
	const signIn = heldSignIn()
	if (!signIn) return
	const misses = signIn.misses + 1
	// Saved before the verdict, so that killing the app takes no try back.
	await amendSignIn({ misses })

	if (misses <= PIN_TRIES && pinMatches(pin, signIn.pinHash)) {
		noteOnSignIn({ misses: 0 })
		return openSession()
	}
	if (misses >= PIN_TRIES) return signOut({ reason: 'misses' })
	throw new CallError(403, { code: 'wrong_pin_offline', field: 'pin', attemptsLeft: PIN_TRIES - misses })
}

/**
 * Unlocks with the PIN, or rejects with the reason. The bank judges it and sends her balances along.
 * If the bank is silent the phone's own hash does, except during a lock-out.
 */
export const unlockWithPin = async pin => {
	const { pinHash, lockout } = heldSignIn()
	const answer = verifyPin(pin)
	const verdict = await (pinHash && !lockoutLeftMs(lockout) ? ifInTime(answer) : answer)
	if (verdict) return openWithServerAnswer(pin, verdict)

	// The bank's word is final, however late it comes.
	answer.catch(error => error.status === 423 && lockSession())
	await openWithSavedPinHash(pin)
}

/** Unlocks if `recognise()` resolves to true, she has chosen biometrics, and she is not locked out. */
export const unlockWithBiometrics = async recognise => {
	const allowed = signIn => signIn?.biometrics && !lockoutLeftMs(signIn.lockout)
	if (allowed(heldSignIn()) && (await recognise()) && allowed(heldSignIn())) await openSession()
}
