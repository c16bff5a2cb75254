import once from 'lodash/once'
import { useDeferredValue, useMemo, useState } from 'react'
import { foldText } from '../../rules/text'

/**
 * Narrows `items` to those whose `textOf(item)` contains what she types, ignoring case and accents.
 * Spread `field` on a `SearchField`. Pass a `textOf` that is declared outside the component.
 */
export const useSearch = (items, textOf) => {
	const [typed, setTyped] = useState('')
	const wanted = foldText(useDeferredValue(typed))
	// Folding hundreds of names is put off until she types, and then done once.
	const foldedTexts = useMemo(() => once(() => items.map(item => foldText(textOf(item)))), [items, textOf])
	const matches = useMemo(
		() => (wanted ? items.filter((item, at) => foldedTexts()[at].includes(wanted)) : items),
		[items, foldedTexts, wanted],
	)
	return { matches, field: { value: typed, onChangeText: setTyped } }
}
