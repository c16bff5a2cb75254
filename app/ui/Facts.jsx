import { StyleSheet, View } from 'react-native'
import { SPACE } from '../theme'
import { Text } from './primitives'

/** A label and its value, for a `Card`. Nothing shows without a value. A long one drops to its own line. */
export const Fact = ({ label, value, detail, tone, strong }) =>
	value ? (
		<View
			accessible
			role="group"
			aria-label={[label, value, detail].filter(Boolean).join(', ')}
			style={styles.fact}
		>
			<Text tone="muted" style={styles.fit}>
				{label}
			</Text>
			<View style={[styles.fit, styles.value]}>
				<Text variant={strong ? 'strong' : 'label'} tone={tone} align="right">
					{value}
				</Text>
				{Boolean(detail) && (
					<Text variant="small" tone="muted" align="right">
						{detail}
					</Text>
				)}
			</View>
		</View>
	) : null

const styles = StyleSheet.create({
	fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
	fit: { maxWidth: '100%' },
	value: { flexGrow: 1 },
})
