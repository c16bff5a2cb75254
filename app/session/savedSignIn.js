import { secureStore } from '../device/secureStore'
import { storage } from '../device/storage'

const NAME = 'sign-in'
const INSTALLED = 'installed'

// In turn, so that a slow write can never bring back a sign-in that was removed after it.
let lastWrite = Promise.resolve()
const inTurn = write => (lastWrite = lastWrite.then(write, write))

/** Notes that this installation has run, so that later launches leave the keychain alone. */
export const markInstalled = () => storage.write(INSTALLED, true)

/** The sign-in in the keychain. Every call rejects if the phone's storage fails. */
export const savedSignIn = {
	/** Null if there is none. The iOS keychain outlives an uninstall, so a first launch empties it. */
	read: async () => {
		const [installed, saved] = await Promise.all([
			storage.read(INSTALLED),
			secureStore.read(NAME).catch(() => null),
		])
		if (installed) return saved
		await secureStore.clear()
		await markInstalled()
		return null
	},
	write: signIn => inTurn(() => secureStore.write(NAME, signIn)),
	remove: () => inTurn(() => secureStore.remove(NAME)),
}
