import { AppState } from 'react-native'
import { create } from 'zustand'
import { absenceLocks } from '../../rules/access'
import { lockSession } from './session'

/** Whether the app is out of her hands: in the background, or in the app switcher. */
export const useAway = create(() => false)

const readClocks = () => ({ wall: Date.now(), steady: globalThis.performance.now() })

/** Keeps `useAway` true to life, and locks when she has been away too long. Returns the function that stops it. */
export const watchAbsence = () => {
	let left
	const subscription = AppState.addEventListener('change', state => {
		const now = readClocks()
		if (state !== 'active') left ??= now
		else if (left) {
			if (absenceLocks({ wallMs: now.wall - left.wall, steadyMs: now.steady - left.steady })) lockSession()
			left = undefined
		}
		// After the lock, so that no frame shows her screens between the cover and the lock screen.
		useAway.setState(state !== 'active', true)
	})
	return () => subscription.remove()
}
