import { digest } from '../../platform/secrets.js'

// What may differ between two copies of one payment. The fee can only be 0, whether it is sent or not.
const NOT_COMPARED = ['idempotencyKey', 'pin', 'latitude', 'longitude', 'feeCents']

// Stored fingerprints hold these by position, so this list never changes. Any other field follows by name.
// prettier-ignore
const BY_POSITION = [
	'type', 'sourceAccountId', 'amountCents', 'concept', 'payeeId', 'payeeRevision', 'loanAccountId',
	'billerId', 'reference', 'phone', 'carrier', 'pocketId', 'direction',
]

const NOT_BY_NAME = new Set([...NOT_COMPARED, ...BY_POSITION])

/**
 * Equal for two copies of one payment, as they were sent. A new field counts without being listed, and
 * leaves the fingerprint of every payment that lacks it as it was.
 */
export const fingerprintOf = payment => {
	const byName = Object.keys(payment).filter(field => !NOT_BY_NAME.has(field) && payment[field] != null)
	return digest(
		JSON.stringify([
			...BY_POSITION.map(field => payment[field]),
			...byName.sort().map(field => [field, payment[field]]),
		]),
	)
}
