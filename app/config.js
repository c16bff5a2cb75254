import { Platform } from 'react-native'
import { androidMapsKey, releaseApiUrl } from '../app.json'
import { version } from '../package.json'

// A debug build talks to the sandbox on the developer's computer, which Android's emulator calls 10.0.2.2.
const SANDBOX_URL = Platform.select({ android: 'http://10.0.2.2:3000', ios: 'http://127.0.0.1:3000' })

/** What a bank sets before it ships, with app.json. The help numbers are here so that they work with no data. */
export const config = {
	version,
	apiUrl: Platform.select({ web: '', default: __DEV__ ? SANDBOX_URL : releaseApiUrl }),
	// Android's map crashes without a Google key. An iPhone's map needs none.
	hasMapsKey: Platform.OS === 'ios' || Boolean(androidMapsKey),
	advisorLine: '8005550100',
	smsShortCode: '55010',
	helpKeyword: 'AYUDA',
	// Profile links to each of these that is set. The second may be a page, a `tel:` or a `mailto:`.
	privacyNoticeUrl: '',
	complaintsUrl: '',
}
