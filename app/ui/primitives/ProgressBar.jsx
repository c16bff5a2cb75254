import { StyleSheet, View } from 'react-native'
import { useColors } from '../../theme'

/** How far `value` is toward `max`. */
export const ProgressBar = ({ value, max, label, tone = 'accent' }) => {
	const colors = useColors()
	const percent = Math.max(0, Math.min(100, Math.floor((100 * value) / max)))
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.track, { backgroundColor: colors.line }]}
		>
			<View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
		</View>
	)
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } })
