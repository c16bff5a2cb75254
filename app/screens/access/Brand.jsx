import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconDisc, Stack, Text } from '../../ui'

/** The bank's mark and name, centred in the room that is left. `children` go below. */
export const Brand = ({ children }) => (
	<Stack center style={styles.brand}>
		<IconDisc name="seedling" size={80} />
		<Text role="heading" variant="title" align="center">
			{useTranslation().t('common.appName')}
		</Text>
		{children}
	</Stack>
)

const styles = StyleSheet.create({ brand: { flexGrow: 1, justifyContent: 'center' } })
