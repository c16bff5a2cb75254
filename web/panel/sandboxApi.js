import { useEffect, useState } from 'react'

const POLL_MS = 1000

/** Posts to one of the sandbox's controls. */
export const control = (path, body) =>
	fetch(`/sandbox/${path}`, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify(body),
	})

/** What the sandbox is doing, kept up to date. Undefined until it first answers. */
export const useSandboxState = () => {
	const [state, setState] = useState()
	useEffect(() => {
		const read = () =>
			fetch('/sandbox/panel')
				.then(response => response.json())
				.then(setState, () => {})
		read()
		const timer = setInterval(read, POLL_MS)
		return () => clearInterval(timer)
	}, [])
	return state
}
