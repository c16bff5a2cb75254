import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import './mocks/keychain'

jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest'),
)
jest.mock('@react-native-clipboard/clipboard', () =>
	require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-get-random-values', () => ({}))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))

jest.mock('@react-native-camera-roll/camera-roll', () => require('./mocks/cameraRoll'))
jest.mock('react-native-blob-util', () => require('./mocks/blobUtil'))
jest.mock('react-native-contacts', () => require('./mocks/contacts'))
jest.mock('react-native-geolocation-service', () => require('./mocks/geolocation'))
jest.mock('react-native-keychain', () => require('./mocks/keychain'))
jest.mock('react-native-permissions', () => require('./mocks/permissions'))
jest.mock('react-native-share', () => require('./mocks/share'))
jest.mock('react-native-view-shot', () => require('./mocks/viewShot'))
jest.mock('react-native-vision-camera', () => require('./mocks/visionCamera'))

// There is no layout here, so every list is told that it has room for all its rows.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }))

// The app under test talks to the stand-in, whose port is known only once it listens.
jest.mock('../api/createClient', () => {
	const actual = jest.requireActual('../api/createClient')
	const adapter = request =>
		require('axios').getAdapter('fetch')({ ...request, baseURL: require('./standIn').standIn.url })
	return { ...actual, createClient: options => actual.createClient({ ...options, adapter }) }
})

configure({ asyncUtilTimeout: 10_000 })
beforeEach(() => AsyncStorage.clear())

// Answers arrive from a real server when they will, as on a phone, and tests wait for what they show.
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
