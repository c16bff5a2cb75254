import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { i18n } from '../../app/i18n'

/** What this browser remembers between shifts. With no `language` chosen, the browser's is used. */
export const usePreferences = create(
	persist(() => ({ language: null, sound: true, shortcuts: true }), { name: 'desk-preferences' }),
)

export const followLanguage = () => {
	const apply = ({ language }) => {
		document.documentElement.lang = language ?? (navigator.language.startsWith('en') ? 'en' : 'es')
		i18n.changeLanguage(document.documentElement.lang)
	}
	apply(usePreferences.getState())
	usePreferences.subscribe(apply)
}
