import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { Inline } from './Stack'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** What is wrong with the field above it, if anything. */
export const FieldError = ({ message }) => {
	useAnnouncement(message)
	if (!message) return null
	return (
		<Inline accessible role="alert" aria-live="polite">
			<Icon name="circle-exclamation" tone="danger" size={14} />
			<Text variant="small" tone="danger" style={styles.message}>
				{message}
			</Text>
		</Inline>
	)
}

const styles = StyleSheet.create({ message: { flexShrink: 1 } })
