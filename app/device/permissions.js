import { Platform } from 'react-native'
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS

// All that the app asks for. A test holds the manifest, the plist and the Podfile to this list.
const NEEDS = {
	camera: { android: ANDROID.CAMERA, ios: IOS.CAMERA },
	contacts: { android: ANDROID.READ_CONTACTS, ios: IOS.CONTACTS },
	gallery: { android: ANDROID.WRITE_EXTERNAL_STORAGE, ios: IOS.PHOTO_LIBRARY_ADD_ONLY },
	location: { android: ANDROID.ACCESS_COARSE_LOCATION, ios: IOS.LOCATION_WHEN_IN_USE },
}

const problemWith = status => {
	// "Limited" is an iPhone that shares some of its contacts.
	if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) return null
	return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied'
}

/** Prompts if the phone still allows it. Gives null when granted, else `denied` or `unavailable`. */
export const askPermission = need => request(NEEDS[need][Platform.OS]).then(problemWith, () => 'unavailable')

/** Never prompts. */
export const hasPermission = async need => !problemWith(await check(NEEDS[need][Platform.OS]))
