import { createInstance } from 'i18next'
import mapValues from 'lodash/mapValues'
import { initReactI18next } from 'react-i18next'
import { STRINGS } from './strings'

const inLanguage = (node, at) =>
	Array.isArray(node) ? node[at] : mapValues(node, child => inLanguage(child, at))

export const i18n = createInstance().use(initReactI18next)

i18n.init({
	lng: 'es',
	initAsync: false,
	resources: { es: { translation: inLanguage(STRINGS, 0) }, en: { translation: inLanguage(STRINGS, 1) } },
	// React renders text as text, so there is nothing to escape.
	interpolation: { escapeValue: false },
})
