import { useState, useSyncExternalStore } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native'

const onKeyboardMove = notify => {
	const listeners = ['keyboardDidShow', 'keyboardDidHide'].map(event => Keyboard.addListener(event, notify))
	return () => listeners.forEach(listener => listener.remove())
}

// KeyboardAvoidingView waits for an event, and Android sends none when the keyboard stays open from one
// screen to the next. This reads where the keyboard is.
const AboveAndroidKeyboard = ({ style, ...props }) => {
	const [bottom, setBottom] = useState(0)
	const keyboardTop = useSyncExternalStore(onKeyboardMove, () => Keyboard.metrics()?.screenY ?? Infinity)
	return (
		<View
			onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
			style={[style, { paddingBottom: Math.max(0, bottom - keyboardTop) }]}
			{...props}
		/>
	)
}

/** Keeps its children clear of the keyboard. Its parent must start at the top of the window. */
export const AboveKeyboard = props =>
	Platform.OS === 'android' ? (
		<AboveAndroidKeyboard {...props} />
	) : (
		<KeyboardAvoidingView behavior="padding" {...props} />
	)
