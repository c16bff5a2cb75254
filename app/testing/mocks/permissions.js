// Mirrors react-native-permissions' src/methods.{android,ios}.ts: a permission prompts until it is decided.
import { Platform } from 'react-native'

export const { PERMISSIONS, RESULTS } = jest.requireActual('react-native-permissions/mock')

/** What she has decided, what she will answer to the next prompt, and the prompts that she has seen. */
export const person = {}
beforeEach(() => Object.assign(person, { decided: new Map(), answer: RESULTS.GRANTED, prompts: [] }))

export const check = async permission => person.decided.get(permission) ?? RESULTS.DENIED

export const request = async permission => {
	// The manifest declares storage only up to Android 9, so newer ones refuse it unasked.
	if (permission === PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE && Platform.Version > 28)
		return RESULTS.BLOCKED
	if ((await check(permission)) === RESULTS.DENIED) {
		person.prompts.push(permission)
		person.decided.set(permission, person.answer)
	}
	return check(permission)
}
