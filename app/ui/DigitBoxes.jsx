import { StyleSheet, TextInput, View } from 'react-native'
import { PIN_LENGTH } from '../../rules/pin'
import { SPACE, useColors } from '../theme'
import { Text } from './primitives'

const BOXES = Array.from({ length: PIN_LENGTH }, (_, at) => at)

/** Six boxes for a PIN (`secret`) or a code. One unseen input lies over them, so pasting and autofill work. */
export const DigitBoxes = ({ label, value, onChange, secret, invalid, ...input }) => {
	const colors = useColors()
	const edge = at => (invalid && colors.danger) || (at === value.length ? colors.action : colors.line)

	return (
		<View style={styles.boxes}>
			{BOXES.map(at => (
				<View
					key={at}
					aria-hidden
					style={[styles.box, { backgroundColor: colors.card, borderColor: edge(at) }]}
				>
					{at < value.length && secret && <View style={[styles.dot, { backgroundColor: colors.text }]} />}
					{!secret && (
						<Text variant="heading" maxFontSizeMultiplier={1.5}>
							{value[at]}
						</Text>
					)}
				</View>
			))}
			<TextInput
				aria-label={label}
				value={value}
				onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, PIN_LENGTH))}
				inputMode="numeric"
				autoComplete={secret ? 'off' : 'one-time-code'}
				secureTextEntry={secret}
				autoFocus
				caretHidden
				style={styles.input}
				{...input}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	boxes: { flexDirection: 'row', gap: SPACE.sm },
	box: {
		flex: 1,
		minHeight: 56,
		borderRadius: 12,
		borderWidth: 2,
		alignItems: 'center',
		justifyContent: 'center',
	},
	dot: { width: 12, height: 12, borderRadius: 6 },
	// iOS sends no touches to a view that is fainter than 0.01.
	input: { position: 'absolute', inset: 0, width: '100%', opacity: 0.02, color: 'transparent' },
})
