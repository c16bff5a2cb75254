import { replacePin } from '../api/auth'
import { confirmPhone, readProfile, requestDeletion, updateProfile } from '../api/profile'
import { hashPin } from './pinHash'
import { amendSignIn, heldSignIn, noteOnSignIn, signOut } from './session'

const keepUser = user => noteOnSignIn({ user })

/** Keeps the user that a write answers with. If that answer is lost, she is read again. */
const keepAnswer = write =>
	write.then(keepUser, error => {
		if (error.mayHaveHappened) readProfile().then(keepUser, () => {})
		throw error
	})

/** Saves those of `{email, address}` that it is given. */
export const saveContactDetails = details => keepAnswer(updateProfile(details))

/** Moves her to a new number, with `{phone, challengeId, code, pin}`. */
export const changePhone = proof => keepAnswer(confirmPhone(proof))

/**
 * Changes her PIN with `{pin, newPin}`. The phone drops the old hash before the request leaves: if
 * the answer is lost, neither PIN unlocks offline until the bank has accepted one.
 */
export const changePin = async pins => {
	const before = heldSignIn().pinHash
	await amendSignIn({ pinHash: null })
	try {
		const [, pinHash] = await Promise.all([replacePin(pins), hashPin(pins.newPin)])
		noteOnSignIn({ pinHash })
	} catch (error) {
		if (error.unanswered === false) noteOnSignIn({ pinHash: before })
		throw error
	}
}

/** Switches biometric unlock. It is this phone's setting and works offline; the bank is only told. */
export const chooseBiometrics = async biometrics => {
	await amendSignIn({ biometrics })
	updateProfile({ biometricEnabled: biometrics }).catch(() => {})
}

/** Asks the back office to delete her data, and signs her out if it takes the request. */
export const askForDeletion = async () => {
	const { dueBy } = await requestDeletion()
	await signOut({ reason: 'deletion', dueBy })
}
