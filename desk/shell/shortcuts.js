import { useEffect, useEffectEvent } from 'react'
import { usePreferences } from './preferences'

/** Each shortcut's key, the same in both languages. */
export const SHORTCUTS = {
	next: 'G',
	down: 'J',
	up: 'K',
	search: '/',
	claimed: 'T',
	dialled: 'D',
	contacted: 'C',
	no_answer: 'N',
	undone: 'Z',
	note: 'M',
	help: '?',
}

const isMeantAsShortcut = event =>
	usePreferences.getState().shortcuts &&
	!(event.ctrlKey || event.metaKey || event.altKey) &&
	!event.target.closest('input, textarea') &&
	!document.querySelector('dialog[open]')

/** Runs `handlers[name]` when that shortcut's key is pressed outside any field or dialog. */
export const useShortcuts = handlers => {
	const onKeyDown = useEffectEvent(event => {
		const name = Object.keys(handlers).find(name => SHORTCUTS[name] === event.key?.toUpperCase())
		if (!name || !isMeantAsShortcut(event)) return
		event.preventDefault()
		// Holding a key down would open, and record a look at, every request on the way.
		if (!event.repeat) handlers[name]()
	})
	useEffect(() => {
		addEventListener('keydown', onKeyDown)
		return () => removeEventListener('keydown', onKeyDown)
	}, [])
}
