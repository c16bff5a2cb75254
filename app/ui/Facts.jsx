import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsTextLarge } from '../theme'
import { Text } from './primitives'

const LONG_LABEL = 20

/**
 * A label and its value, for a `Card`, with any `detail` beneath. Nothing shows without a value. A long label
 * wraps beside its value, and a long value drops to its own line.
 */
export const Fact = memo(({ label, value, detail, tone, strong }) => {
	const labelWraps = !useIsTextLarge() && label.length > LONG_LABEL
	if (!value) return null
	return (
		<View
			accessible
			role="group"
			aria-label={[label, value, detail].filter(Boolean).join(', ')}
			style={styles.fact}
		>
			<Text tone="muted" style={[styles.label, labelWraps && styles.wrapping]}>
				{label}
			</Text>
			<Text variant={strong ? 'strong' : 'label'} tone={tone} align="right" style={styles.value}>
				{value}
			</Text>
			{Boolean(detail) && (
				<Text variant="small" tone="muted" align="right" style={styles.detail}>
					{detail}
				</Text>
			)}
		</View>
	)
})

const styles = StyleSheet.create({
	fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
	label: { maxWidth: '100%' },
	wrapping: { flexGrow: 1, flexBasis: '50%' },
	detail: { width: '100%' },
	value: { maxWidth: '100%', marginLeft: 'auto' },
})
