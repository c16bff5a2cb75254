import { foldText, textParser } from './text.js'

export const POINT_KINDS = ['branch', 'atm']

export const parseCity = textParser(60, { optional: true })

const CAPITAL = /^(cdmx|(mexico )?d ?f|distrito federal|mexico city|cd (de )?mexico)$/

/** The form in which cities are searched: no case, accents or punctuation, and one name for the capital. */
export const cityKey = city => {
	const key = foldText(city.replace(/[.,]/g, ' '))
	return CAPITAL.test(key) ? 'ciudad de mexico' : key
}
