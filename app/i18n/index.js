import { createInstance } from 'i18next'
import mapValues from 'lodash/mapValues'
import { initReactI18next } from 'react-i18next'
import { STRINGS } from './strings'

const inLanguage = (node, at) =>
	Array.isArray(node) ? node[at] : mapValues(node, child => inLanguage(child, at))

// Spanish says "a las 2:05" but "a la 1:05".
const oneOClock = {
	type: 'postProcessor',
	name: 'oneOClock',
	process: text => text.replace(/\blas (?=1:\d\d)/g, 'la '),
}

export const i18n = createInstance().use(initReactI18next).use(oneOClock)

i18n.init({
	lng: 'es',
	initAsync: false,
	postProcess: oneOClock.name,
	resources: {},
	// React renders text as text, so there is nothing to escape.
	interpolation: { escapeValue: false },
})

/** Adds a tree of `[Spanish, English]` strings. */
export const addStrings = strings =>
	['es', 'en'].forEach((language, at) =>
		i18n.addResourceBundle(language, 'translation', inLanguage(strings, at)),
	)

addStrings(STRINGS)
