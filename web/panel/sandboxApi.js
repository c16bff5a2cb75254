import { useEffect, useState } from 'react'
import { EXAMPLE_CORE } from '../../server/modes/sandbox/examples/staff'

const POLL_MS = 1000

/** Posts to one of the sandbox's controls. */
export const control = (path, body) =>
	fetch(`/sandbox/${path}`, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify(body),
	})

const asCoreSystem = async (method, path) =>
	(
		await fetch(`/core/${path}`, { method, headers: { authorization: `Bearer ${EXAMPLE_CORE.secret}` } })
	).json()

/** Does what a branch would, through the core API. Resolves to the code, or to why there is none. */
export const issueActivationCode = async phone => {
	const [customer] = (await asCoreSystem('GET', `customers?phone=${phone}`)).items
	return customer
		? (await asCoreSystem('POST', `customers/${customer.id}/activation-code`)).code
		: 'Number changed'
}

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
