// What each system tells JavaScript as the app comes and goes, after AppStateModule.kt and RCTAppState.mm.
import { act } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, Platform } from 'react-native'

const listeners = new Set()

beforeEach(() => {
	AppState.currentState = 'active'
	AppState.addEventListener.mockImplementation((event, listener) => {
		if (event === 'change') listeners.add(listener)
		return { remove: () => listeners.delete(listener) }
	})
})

const become = state =>
	act(async () => {
		AppState.currentState = state
		for (const listener of [...listeners]) listener(state)
	})

/** A permission dialog, the share sheet or Face ID comes in front of the app. */
export const showSystemPrompt = () => become(Platform.OS === 'android' ? 'background' : 'inactive')

/** She goes to the launcher or to another app. */
export const leaveApp = async () => {
	await showSystemPrompt()
	if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('activityStopped'))
	else await become('background')
}

export const returnToApp = () => become('active')

/** Leaves, and returns when the phone's clock shows that many minutes more. */
export const leaveFor = async minutes => {
	await leaveApp()
	const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000)
	await returnToApp()
	now.mockRestore()
}
