import * as Keychain from 'react-native-keychain'

// Bound to this device, so that no backup or new phone receives it.
const PROTECTION = {
	accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
}

/** JSON values in the keychain. `read` gives null for a missing one; every call rejects if it fails. */
export const secureStore = {
	read: async service => {
		const entry = await Keychain.getGenericPassword({ service })
		return entry ? JSON.parse(entry.password) : null
	},
	write: async (service, value) => {
		const saved = await Keychain.setGenericPassword(service, JSON.stringify(value), {
			service,
			...PROTECTION,
		})
		if (!saved) throw new Error('The keychain refused a write')
	},
	remove: service => Keychain.resetGenericPassword({ service }),
	clear: async () => {
		// Without this option, listing the entry that biometrics guard would bring up Face ID.
		const services = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true })
		for (const service of services) await secureStore.remove(service)
	},
}
