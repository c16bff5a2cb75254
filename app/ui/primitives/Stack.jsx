import { StyleSheet, View } from 'react-native'
import { SPACE, stylesOf } from '../../theme'

const GAPS = stylesOf('gap', SPACE)

/** Children one above another. `gap` is a key of `SPACE`. */
export const Stack = ({ gap = 'md', center, grow, style, ...props }) => (
	<View style={[GAPS[gap], center && styles.center, grow && styles.grow, style]} {...props} />
)

/** Children side by side. With `wrap` they go on to a new line when large text leaves no room. */
export const Inline = ({ gap = 'sm', wrap, spread, style, ...props }) => (
	<View style={[styles.inline, GAPS[gap], wrap && styles.wrap, spread && styles.spread, style]} {...props} />
)

const styles = StyleSheet.create({
	center: { alignItems: 'center' },
	grow: { flex: 1 },
	inline: { flexDirection: 'row', alignItems: 'center' },
	wrap: { flexWrap: 'wrap' },
	spread: { justifyContent: 'space-between' },
})
