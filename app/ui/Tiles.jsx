import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SPACE, useTextScale } from '../theme'
import { Icon, Text, Touchable, useCardStyle } from './primitives'

const ROOM_FOR_ONE_ROW = 355

/** Icon tiles with labels, each `{icon, label, onPress}`. They share a row when it is wide enough. */
export const Tiles = ({ tiles, disabled }) => {
	const card = useCardStyle()
	const room = Math.min(useWindowDimensions().width, 390) / useTextScale()
	const columns = room >= ROOM_FOR_ONE_ROW ? tiles.length : Math.max(2, Math.floor(room / 100))

	return (
		<View style={styles.tiles}>
			{tiles.map(({ icon, label, onPress }) => (
				<Touchable
					key={label}
					disabled={disabled}
					onPress={onPress}
					style={[styles.tile, { width: `${100 / columns}%` }]}
				>
					<View style={[card, styles.square]}>
						<Icon name={icon} tone="accent" size={20} />
					</View>
					<Text variant="tiny" align="center">
						{label}
					</Text>
				</Touchable>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	tiles: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		rowGap: 12,
		marginHorizontal: -SPACE.xs,
	},
	tile: { gap: 6, paddingHorizontal: 2 },
	square: { height: 56, marginHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
})
