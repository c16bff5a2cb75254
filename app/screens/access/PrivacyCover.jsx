import { StyleSheet, View } from 'react-native'
import { usePaint } from '../../theme'
import { Brand } from './Brand'

/** What the app switcher shows in place of her balances. */
export const PrivacyCover = () => (
	<View testID="privacy-cover" style={[StyleSheet.absoluteFill, usePaint().fill.ground]}>
		<Brand />
	</View>
)
