import { withoutSeparators } from './text.js'

// +52 or 00 52, then the retired dialling prefixes. The old mobile 1 counts only after the country
// code: alone, it is how North American numbers are written.
const MEXICAN = /^(?:(?:\+|00)?52(?:1|01|04[45])?|01|04[45])?(\d{10})$/

/** Shorter than a phone number, so that the two cannot be confused. */
export const CUSTOMER_NUMBER = /^\d{6,9}$/

/** Reads a Mexican phone number as its ten digits. */
export const parsePhone = text => {
	const typed = withoutSeparators(text)
	if (!typed) return { problem: 'required' }
	if (!/^\+?\d+$/.test(typed)) return { problem: 'not_digits' }
	if (/^(\+|00)/.test(typed) && !/^(\+|00)52/.test(typed)) return { problem: 'phone_foreign' }

	const value = MEXICAN.exec(typed)?.[1]
	if (!value) return { problem: 'phone_length' }
	return /^[01]/.test(value) ? { problem: 'phone_start' } : { value }
}

/** Reads what she signs in with: a phone number or a customer number. */
export const parseIdentifier = text => {
	const typed = withoutSeparators(text)
	if (CUSTOMER_NUMBER.test(typed)) return { value: typed }
	const phone = parsePhone(text)
	return phone.problem === 'phone_length' ? { problem: 'identifier_invalid' } : phone
}

/** Ten digits grouped for reading aloud. Mexico City, Guadalajara and Monterrey have two-digit area codes. */
export const formatPhone = phone =>
	phone.replace(/^(55|56|33|81)/.test(phone) ? /(\d\d)(\d{4})(\d{4})/ : /(\d{3})(\d{3})(\d{4})/, '$1 $2 $3')
