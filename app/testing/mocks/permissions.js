// Mirrors react-native-permissions' src/methods.{android,ios}.ts: a permission prompts until it is decided.
import { Platform } from 'react-native'

export const { PERMISSIONS, RESULTS } = jest.requireActual('react-native-permissions/mock')

/** What she has decided, what she will answer to the next prompt, and the prompts that she has seen. */
export const person = {}
beforeEach(() => Object.assign(person, { decided: new Map(), answer: RESULTS.GRANTED, prompts: [] }))

export const check = async permission => person.decided.get(permission) ?? RESULTS.DENIED

const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID

export const request = async permission => {
	// The manifest declares storage only up to Android 9, so newer ones refuse it unasked.
	if (permission === WRITE_EXTERNAL_STORAGE && Platform.Version > 28) return RESULTS.BLOCKED
	// Android grants the second permission of a group without a prompt.
	if (permission === READ_EXTERNAL_STORAGE)
		person.decided.set(permission, await check(WRITE_EXTERNAL_STORAGE))
	else if ((await check(permission)) === RESULTS.DENIED) {
		person.prompts.push(permission)
		person.decided.set(permission, person.answer)
	}
	return check(permission)
}
