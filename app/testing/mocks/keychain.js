// Mirrors react-native-keychain's src/index.ts, for the calls that the app makes.
const entries = new Map()
beforeEach(() => entries.clear())

export const ACCESSIBLE = { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' }
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' }

export const setGenericPassword = jest.fn(async (username, password, { service, storage }) => {
	entries.set(service, { service, storage, username, password })
	return { service, storage }
})
export const getGenericPassword = jest.fn(async ({ service }) => entries.get(service) ?? false)
export const getAllGenericPasswordServices = jest.fn(async () => [...entries.keys()])
export const resetGenericPassword = jest.fn(async ({ service }) => {
	entries.delete(service)
	return true
})
