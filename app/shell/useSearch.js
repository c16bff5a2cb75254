import { useDeferredValue, useMemo, useState } from 'react'
import { foldText } from '../../rules/text'

/**
 * Narrows `items` to those whose `textOf(item)` contains what she types, ignoring case and accents.
 * Spread `field` on a `SearchField`. Pass a `textOf` that is declared outside the component.
 */
export const useSearch = (items, textOf) => {
	const [typed, setTyped] = useState('')
	const wanted = foldText(useDeferredValue(typed))
	const texts = useMemo(() => items.map(item => foldText(textOf(item))), [items, textOf])
	const matches = useMemo(
		() => items.filter((item, at) => texts[at].includes(wanted)),
		[items, texts, wanted],
	)
	return { matches, wanted, field: { value: typed, onChangeText: setTyped } }
}
