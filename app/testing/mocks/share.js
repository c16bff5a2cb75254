// Mirrors react-native-share's src/index.ts: cancelling rejects unless `failOnCancel` is false.

/** Whether she will close the sheet, and the options of each share that she completed. */
export const shareSheet = {}
beforeEach(() => Object.assign(shareSheet, { isCancelled: false, shared: [] }))

export default {
	open: async ({ failOnCancel = true, ...options }) => {
		if (shareSheet.isCancelled) {
			if (failOnCancel) throw new Error('User did not share')
			return { dismissedAction: true, success: false, message: '' }
		}
		shareSheet.shared.push(options)
		return { success: true, message: 'OK' }
	},
}
