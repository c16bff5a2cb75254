import { parseDigits } from './text.js'

const KEY_WEIGHTS = [3, 7, 1]
const KINDS_BY_LENGTH = { 11: 'account', 16: 'card', 18: 'key' }

/** The digit that completes the first 17 digits of an interbank key (CLABE). */
const keyCheckDigit = digits => {
	const sum = [...digits].reduce((total, digit, at) => total + ((digit * KEY_WEIGHTS[at % 3]) % 10), 0)
	return String((10 - (sum % 10)) % 10)
}

const passesLuhn = digits => {
	const weighted = [...digits].reverse().map((digit, at) => digit * (at % 2 ? 2 : 1))
	return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0
}

/** Reads an interbank key. An unknown bank or city code is no fault: new ones appear. */
export const parseInterbankKey = text => {
	const { value, problem } = parseDigits(text)
	if (problem) return { problem }
	if (value.length !== 18) return { problem: 'key_length' }
	return keyCheckDigit(value.slice(0, 17)) === value[17] ? { value } : { problem: 'key_check_digit' }
}

/** Reads a debit card number. */
export const parseCard = text => {
	const { value, problem } = parseDigits(text)
	if (problem) return { problem }
	if (value.length !== 16) return { problem: 'card_length' }
	return passesLuhn(value) ? { value } : { problem: 'card_check_digit' }
}

/** `key`, `card` or `account`, told apart by length; undefined for any other length. */
export const destinationKind = digits => KINDS_BY_LENGTH[digits.length]

/** Reads where a transfer goes: an interbank key, a debit card or an account number at this bank. */
export const parseDestination = text => {
	const { value, problem } = parseDigits(text)
	if (problem) return { problem }
	const parse = { key: parseInterbankKey, card: parseCard, account: parseDigits }[destinationKind(value)]
	return parse ? parse(value) : { problem: 'destination_length' }
}

/** The interbank key of one of our accounts, under Mexico City's code unless the prefix has another. */
export const interbankKeyFor = (keyPrefix, accountNumber) => {
	const digits = (keyPrefix + '180'.slice(keyPrefix.length - 3)).slice(0, 6) + accountNumber
	return digits + keyCheckDigit(digits)
}

/** The account number at this bank that a destination stands for, or null if it is at another bank. */
export const ownAccountNumber = (keyPrefix, destination) => {
	const kind = destinationKind(destination)
	if (kind === 'account') return destination
	return kind === 'key' && destination.startsWith(keyPrefix) ? destination.slice(6, 17) : null
}

/** A number with all but its last four digits hidden. */
export const maskNumber = digits => `•••• ${digits.slice(-4)}`
