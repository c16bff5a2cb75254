import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Keyboard } from 'react-native'
import { runOn } from '../testing/phones'
import { AboveKeyboard } from './AboveKeyboard'

test('on Android, a screen that opens under an open keyboard still clears it', async () => {
	runOn('Android 13')
	expect(Keyboard.isVisible()).toBe(false)
	DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 220 } })

	render(<AboveKeyboard testID="frame" />)
	const frame = screen.getByTestId('frame')
	await act(async () =>
		fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 24, height: 596 } } }),
	)
	expect(frame).toHaveStyle({ paddingBottom: 220 })

	act(() => DeviceEventEmitter.emit('keyboardDidHide'))
	expect(frame).toHaveStyle({ paddingBottom: 0 })
})
