import { CORNERS, TYPE, useColors } from '../theme'
import { MAP_HEIGHT, regionAround } from './mapRegion'

const WIDTH = 300

/** Plots the points to scale, north up. A browser gets no tiles, so no map service is called. */
export const PointsMap = ({ label, points, place }) => {
	const colors = useColors()
	const region = regionAround(points, place)
	// A degree of longitude is shorter away from the equator.
	const squeeze = Math.cos((region.latitude * Math.PI) / 180)
	const scale = Math.min(WIDTH / (region.longitudeDelta * squeeze), MAP_HEIGHT / region.latitudeDelta)
	const at = ({ latitude, longitude }) =>
		`translate(${(longitude - region.longitude) * squeeze * scale} ${(region.latitude - latitude) * scale})`

	return (
		<svg
			role="img"
			aria-label={label}
			viewBox={`${-WIDTH / 2} ${-MAP_HEIGHT / 2} ${WIDTH} ${MAP_HEIGHT}`}
			style={{ height: MAP_HEIGHT, background: colors.card, borderRadius: CORNERS.borderRadius }}
		>
			{place && (
				<circle
					transform={at(place)}
					r={7}
					fill={colors.success}
					stroke={colors.success}
					strokeOpacity={0.25}
					strokeWidth={16}
				/>
			)}
			{points.toReversed().map(point => (
				<g key={point.id} transform={at(point)}>
					<circle r={11} fill={colors.action} stroke={colors.card} strokeWidth={2} />
					<text
						fill={colors.onAction}
						fontFamily={TYPE.tiny.fontFamily}
						fontSize={12}
						textAnchor="middle"
						dy={4}
					>
						{point.number}
					</text>
				</g>
			))}
		</svg>
	)
}
