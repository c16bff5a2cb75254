const MARGIN = 1.4
// About two kilometres, so that a lone point has streets around it.
const LEAST_DEGREES = 0.02

export const MAP_HEIGHT = 200

const span = values => {
	const [low, high] = [Math.min(...values), Math.max(...values)]
	return [(low + high) / 2, Math.max((high - low) * MARGIN, LEAST_DEGREES)]
}

/** The part of the world that shows the points, and her place if it is known. */
export const regionAround = (points, place) => {
	const places = place ? [...points, place] : points
	const [latitude, latitudeDelta] = span(places.map(({ latitude }) => latitude))
	const [longitude, longitudeDelta] = span(places.map(({ longitude }) => longitude))
	return { latitude, longitude, latitudeDelta, longitudeDelta }
}
