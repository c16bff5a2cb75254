import { pbkdf2 } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { newKey } from '../device/random'

// No cost that a cheap phone can pay would protect a million possible PINs. The keychain and the
// limit on misses do that, so this stays low enough not to be felt.
const ITERATIONS = 500

const derive = (pin, { salt, iterations }) => bytesToHex(pbkdf2(sha256, pin, salt, { c: iterations }))

/** A salted hash, for unlocking offline. It starts a tick later, so that a request can leave first. */
export const hashPin = async pin => {
	await new Promise(resolve => setTimeout(resolve))
	const recipe = { salt: newKey(), iterations: ITERATIONS }
	return { ...recipe, hash: derive(pin, recipe) }
}

/** Whether `pin` is the one that `hashPin` was given. */
export const pinMatches = (pin, pinHash) => derive(pin, pinHash) === pinHash.hash
