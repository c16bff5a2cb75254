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
	resources: { es: { translation: inLanguage(STRINGS, 0) }, en: { translation: inLanguage(STRINGS, 1) } },
	// React renders text as text, so there is nothing to escape.
	interpolation: { escapeValue: false },
})
