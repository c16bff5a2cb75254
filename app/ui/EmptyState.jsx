import { StyleSheet } from 'react-native'
import { SPACE } from '../theme'
import { IconDisc, Stack, Text } from './primitives'

/** What a screen says when it has nothing to list. `children` say what to do next. */
export const EmptyState = ({ icon, tone, title, message, children }) => (
	<Stack style={styles.empty}>
		<Stack gap="sm" center>
			<IconDisc name={icon} tone={tone} size={64} />
			<Text variant="heading" align="center">
				{title}
			</Text>
			{message && (
				<Text tone="muted" align="center">
					{message}
				</Text>
			)}
		</Stack>
		{children}
	</Stack>
)

const styles = StyleSheet.create({ empty: { paddingVertical: SPACE.md } })
