import { StyleSheet, View } from 'react-native'
import { SPACE } from '../theme'
import { Touchable, useCardStyle } from './primitives'
import { Chevron, Row } from './Row'

/** A `Row` on a card of its own, with `children` beneath it. The whole card is one button. */
export const RowCard = ({ onPress, children, ...row }) => (
	<Touchable style={useCardStyle()} onPress={() => onPress()}>
		<Row accessible={false} end={!row.value && <Chevron />} {...row} />
		{children && <View style={styles.beneath}>{children}</View>}
	</Touchable>
)

const styles = StyleSheet.create({ beneath: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md } })
