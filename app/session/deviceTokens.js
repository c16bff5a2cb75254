import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { secureStore } from '../device/secureStore'

// The keychain holds `{deviceToken, identifiers}` for the latest customers who signed in here, through
// sign-outs. A sign-in works without one, so a keychain that fails costs her only her own limits.
const NAME = 'device-tokens'
const MOST_KEPT = 10

// So that no number of hers can be read off the phone once she has signed out.
const digest = identifier => bytesToHex(sha256(utf8ToBytes(identifier)))

const readAll = async () => (await secureStore.read(NAME).catch(() => null)) ?? []
const isFor = identifier => kept => kept.identifiers.includes(digest(identifier))

/** The device token of the customer with this phone or customer number, if she has signed in here. */
export const deviceTokenOf = async identifier => (await readAll()).find(isFor(identifier))?.deviceToken

/** Keeps her device token under her present numbers. Given none, it is the one that she had. */
export const keepDeviceToken = async ({ phone, customerNumber }, given) => {
	const all = await readAll()
	const earlier = all.find(isFor(customerNumber))
	const deviceToken = given ?? earlier?.deviceToken
	if (!deviceToken) return
	const hers = { deviceToken, identifiers: [phone, customerNumber].map(digest) }
	const others = all.filter(kept => kept !== earlier)
	await secureStore.write(NAME, [hers, ...others].slice(0, MOST_KEPT)).catch(() => {})
}
