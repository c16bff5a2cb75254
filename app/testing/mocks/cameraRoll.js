// Mirrors CameraRoll.saveAsset, which copies a file:// address into the gallery.
import { cachedFiles } from './blobUtil'

/** The pictures in the phone's gallery, as `{name, content}`. */
export const gallery = []
beforeEach(() => {
	gallery.length = 0
})

export const CameraRoll = {
	saveAsset: async address => {
		const content = cachedFiles()[new URL(address).pathname]
		if (!content) throw Object.assign(new Error('No such file'), { code: 'E_UNABLE_TO_SAVE' })
		gallery.push({ name: address.split('/').at(-1), content })
		return { node: { image: { uri: `ph://${gallery.length}` } } }
	},
}
