import { copyText } from './clipboard'

/** A browser that cannot share copies the text, and answers `copied`. */
export const shareText = async text => {
	if (!navigator.share) return copyText(text).then(() => 'copied')
	await navigator.share({ text }).catch(error => {
		if (error.name !== 'AbortError') throw error
	})
}
