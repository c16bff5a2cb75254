import { render, screen } from '@testing-library/react-native'
import { config } from '../config'
import { PointsMap } from './PointsMap'

const POINTS = [
	{ id: 'a', number: 1, name: 'Centro', address: 'Calle 1', latitude: 19.43, longitude: -99.14 },
	{ id: 'b', number: 2, name: 'Coyoacán', address: 'Calle 2', latitude: 19.35, longitude: -99.16 },
]
const PLACE = { latitude: 19.5, longitude: -99.0 }

afterEach(() => jest.restoreAllMocks())

test('the map marks each point, and frames them with her place', () => {
	jest.replaceProperty(config, 'hasMapsKey', true)
	render(<PointsMap label="Map" points={POINTS} place={PLACE} />)
	expect(screen.getAllByTestId('marker').map(({ props }) => props.title)).toEqual([
		'1. Centro',
		'2. Coyoacán',
	])

	const { region } = screen.getByTestId('map').props
	for (const { latitude, longitude } of [...POINTS, PLACE]) {
		expect(Math.abs(latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2)
		expect(Math.abs(longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2)
	}
})

test('without a key the map is not mounted, since Android would crash', () => {
	jest.replaceProperty(config, 'hasMapsKey', false)
	render(<PointsMap label="Map" points={POINTS} />)
	expect(screen.toJSON()).toBeNull()
})
