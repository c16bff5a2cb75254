/**
 * Makes an element from `tag.class.class`, its properties and its children. Strings become text
 * nodes, so nothing that a customer wrote is ever read as markup. Empty children are left out.
 */
export const h = (selector, properties, ...children) => {
	const [tag, ...classes] = selector.split('.')
	const element = Object.assign(document.createElement(tag), properties)
	if (classes.length) element.classList.add(...classes)
	element.append(...children.flat().filter(Boolean))
	return element
}

/** Sets an element's text, unless it is the same, which would lose a selection and be read aloud again. */
export const setText = (element, text) => {
	if (element.textContent !== text) element.textContent = text
}

/**
 * Returns `show(items)`, which keeps `list` in step with records that have an `id`. Only those that
 * changed are drawn again, so a refresh takes neither the focus nor a selection from the advisor.
 */
export const keyedList = (list, draw) => {
	let drawn = new Map()
	return items => {
		const focusedId = [...drawn].find(([, { element }]) => element.contains(document.activeElement))?.[0]
		drawn = new Map(
			items.map(item => {
				const [json, before] = [JSON.stringify(item), drawn.get(item.id)]
				return [item.id, before?.json === json ? before : { json, element: draw(item) }]
			}),
		)
		const elements = [...drawn.values()].map(({ element }) => element)
		for (const child of [...list.children]) if (!elements.includes(child)) child.remove()
		elements.forEach((element, at) => {
			if (list.children[at] !== element) list.insertBefore(element, list.children[at] ?? null)
		})
		if (focusedId && !list.contains(document.activeElement))
			(drawn.get(focusedId)?.element ?? list).focus({ preventScroll: true })
	}
}
