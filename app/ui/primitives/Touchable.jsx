import { Pressable, StyleSheet } from 'react-native'
import { TARGET } from '../../theme'

/** Anything that can be tapped: large enough for a thumb, and shrinking a little under it. */
export const Touchable = ({ role = 'button', disabled = false, style, ...props }) => (
	<Pressable
		role={role}
		disabled={disabled}
		aria-disabled={disabled}
		style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
		{...props}
	/>
)

const styles = StyleSheet.create({
	target: { minHeight: TARGET, minWidth: TARGET },
	pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
	disabled: { opacity: 0.45 },
})
