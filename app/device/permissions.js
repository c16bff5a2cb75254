import { Platform } from 'react-native'
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS

// All that the app asks for. A test holds the manifest, the plist and the Podfile to this list.
const NEEDS = {
	camera: { android: [ANDROID.CAMERA], ios: [IOS.CAMERA] },
	contacts: { android: [ANDROID.READ_CONTACTS], ios: [IOS.CONTACTS] },
	// The gallery library reads a picture back after saving it. One prompt covers both.
	gallery: {
		android: [ANDROID.WRITE_EXTERNAL_STORAGE, ANDROID.READ_EXTERNAL_STORAGE],
		ios: [IOS.PHOTO_LIBRARY_ADD_ONLY],
	},
	location: { android: [ANDROID.ACCESS_COARSE_LOCATION], ios: [IOS.LOCATION_WHEN_IN_USE] },
}

const problemWith = status => {
	// "Limited" is an iPhone that shares some of its contacts.
	if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) return null
	return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied'
}

const firstProblem = async (need, statusOf) => {
	for (const permission of NEEDS[need][Platform.OS]) {
		const problem = await statusOf(permission).then(problemWith, () => 'unavailable')
		if (problem) return problem
	}
	return null
}

/** Prompts if the phone still allows it. Gives null when granted, else `denied` or `unavailable`. */
export const askPermission = need => firstProblem(need, request)

/** Never prompts. */
export const isPermitted = async need => !(await firstProblem(need, check))
