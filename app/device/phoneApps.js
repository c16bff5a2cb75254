import { Linking, Platform } from 'react-native'

const smsUrl = (number, words) =>
	`sms:${number}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(words)}`

// `openURL` can fail even after `canOpenURL` said yes.
/** Opens a link in the app that handles it, and resolves to whether there is one. */
export const openLink = async url => {
	try {
		await Linking.openURL(url)
		return true
	} catch {
		return false
	}
}

/** Opens the dialler on a number. Resolves to whether it opened. */
export const dial = number => openLink(`tel:${number}`)

/** Whether this phone has an SMS app. It cannot know whether it has signal or airtime. */
export const canText = (number, words) => Linking.canOpenURL(smsUrl(number, words)).catch(() => false)

/** Opens the SMS app with a text ready. Resolves to whether it opened, which is not that it was sent. */
export const draftText = (number, words) => openLink(smsUrl(number, words))
