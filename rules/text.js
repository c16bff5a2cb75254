import deburr from 'lodash/deburr.js'

// Control characters, direction marks and the like that ride along with pasted text. The
// zero-width joiner stays, since emoji are built with it.
const INVISIBLE = /(?![\t-\r\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu
const SEPARATORS = /[\s.()\-\u2010-\u2015\u2212\u200d]/g

/** Text as it was meant: composed accents, single spaces, nothing invisible. */
export const tidyText = text => text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim()

/** A number as typed or pasted, without the spaces, dots, dashes and brackets that group it. */
export const withoutSeparators = text => tidyText(text).normalize('NFKC').replace(SEPARATORS, '')

/** Text for searching and comparing: lower case, no accents. */
export const foldText = text => deburr(tidyText(text)).toLowerCase()

/** Text for networks that carry printable ASCII only. */
export const toAscii = text => tidyText(deburr(text).replace(/[^\x20-\x7e]/g, ' '))

/**
 * A parser for free text of at most `maxLength` characters. Like every parser in `rules/`, it
 * answers `{value}` or `{problem}`, where the problem is a key of `PROBLEMS`.
 */
export const textParser =
	(maxLength, { optional = false } = {}) =>
	text => {
		const value = tidyText(text)
		if (!/[^\s\p{Cf}\p{M}]/u.test(value)) return optional ? { value: null } : { problem: 'required' }
		return [...value].length > maxLength ? { problem: 'too_long' } : { value }
	}

/** Reads a number that is made of digits alone. */
export const parseDigits = text => {
	const value = withoutSeparators(text)
	if (!value) return { problem: 'required' }
	return /^\d+$/.test(value) ? { value } : { problem: 'not_digits' }
}

const CONCEPT_LENGTH = 40
const ALIAS_LENGTH = 40
const POCKET_NAME_LENGTH = 30

export const parseConcept = textParser(CONCEPT_LENGTH, { optional: true })
export const parseAlias = textParser(ALIAS_LENGTH)
export const parsePocketName = textParser(POCKET_NAME_LENGTH)
