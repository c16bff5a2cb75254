import { textParser, tidyLines, tidyText } from './text.js'

const EMAIL_LENGTH = 254
const ADDRESS_LENGTH = 200

// Pasted from a mail app, an address comes as `mailto:ana@…` or `Ana <ana@…>`.
const WRAPPED = /^(?:mailto:|[^<>]*<(?=.*>$))|>$/g
const EMAIL = /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z]{2,}$/

/** Reads an e-mail address, in lower case. It may be left empty. */
export const parseEmail = text => {
	const typed = tidyText(text).toLowerCase()
	if (!typed) return { value: null }
	if (typed.length > EMAIL_LENGTH) return { problem: 'too_long', maxLength: EMAIL_LENGTH }
	const value = typed.replace(WRAPPED, '')
	return EMAIL.test(value) ? { value } : { problem: 'email_invalid' }
}

/** Reads a home address, which keeps its lines. It may be left empty. */
export const parseAddress = textParser(ADDRESS_LENGTH, { optional: true, tidy: tidyLines })
