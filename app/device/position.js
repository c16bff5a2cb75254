import Geolocation from 'react-native-geolocation-service'
import { askPermission, isPermitted } from './permissions'

/** The phone's coarse position, or null without permission. It rejects when there is no fix. */
export const findPosition = async ({ mayPrompt, ...limits }) => {
	const isAllowed = mayPrompt ? !(await askPermission('location')) : await isPermitted('location')
	if (!isAllowed) return null
	return new Promise((resolve, reject) =>
		Geolocation.getCurrentPosition(resolve, reject, {
			...limits,
			accuracy: { android: 'balanced', ios: 'reduced' },
			// Android's "turn on location" dialog is a prompt too.
			showLocationDialog: mayPrompt,
			forceRequestLocation: true,
		}),
	)
}
