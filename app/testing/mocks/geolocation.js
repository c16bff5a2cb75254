// Mirrors react-native-geolocation-service's js/Geolocation.native.js, on a phone in Mexico City.
export default {
	getCurrentPosition: jest.fn(onPosition =>
		onPosition({ coords: { latitude: 19.43, longitude: -99.13, accuracy: 2000 }, timestamp: Date.now() }),
	),
}
