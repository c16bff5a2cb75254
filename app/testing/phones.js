import { Platform } from 'react-native'

const PHONES = { iOS: ['ios', '18.0'], 'Android 9': ['android', 28], 'Android 13': ['android', 33] }

const version = jest.spyOn(Platform, 'Version', 'get')

/** Makes `Platform` report `iOS`, `Android 9` or `Android 13` until the test ends. */
export const runOn = phone => {
	Platform.OS = PHONES[phone][0]
	version.mockReturnValue(PHONES[phone][1])
}

afterEach(() => runOn('iOS'))
