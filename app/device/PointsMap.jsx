import { StyleSheet, View } from 'react-native'
import MapView, { Marker } from 'react-native-maps'
import { config } from '../config'
import { CORNERS, useColors } from '../theme'
import { MAP_HEIGHT, regionAround } from './mapRegion'

/**
 * A map of numbered `points`, and of her `place` if given. It is for looking at: it does not pan, so
 * the list beneath it still scrolls, and it offers no directions. Without a key there is no map.
 */
export const PointsMap = ({ label, points, place }) => {
	const colors = useColors()
	if (!config.hasMapsKey) return null
	return (
		<View accessible role="img" aria-label={label} style={styles.frame}>
			<MapView
				style={StyleSheet.absoluteFill}
				region={regionAround(points, place)}
				showsUserLocation={Boolean(place)}
				showsMyLocationButton={false}
				toolbarEnabled={false}
				scrollEnabled={false}
				pitchEnabled={false}
				rotateEnabled={false}
			>
				{points.map(({ id, number, name, address, latitude, longitude }) => (
					<Marker
						key={id}
						coordinate={{ latitude, longitude }}
						title={`${number}. ${name}`}
						description={address}
						pinColor={colors.action}
					/>
				))}
			</MapView>
		</View>
	)
}

const styles = StyleSheet.create({ frame: { ...CORNERS, height: MAP_HEIGHT, overflow: 'hidden' } })
