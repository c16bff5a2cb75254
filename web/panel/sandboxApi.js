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

/** Calls the core API: a POST under a new idempotency key if there is a body. Rejects with a refusal's message. */
export const asCoreSystem = async (path, body) => {
	const response = await fetch(`/core/${path}`, {
		method: body ? 'POST' : 'GET',
		headers: { authorization: `Bearer ${EXAMPLE_CORE.secret}`, 'content-type': 'application/json' },
		body: body && JSON.stringify({ idempotencyKey: crypto.randomUUID(), ...body }),
	})
	const answer = await response.json()
	if (!response.ok) throw new Error(answer.message)
	return answer
}

/** The customer who has a phone number, or undefined. */
export const findByPhone = async phone =>
	(await asCoreSystem(`customers?${new URLSearchParams({ phone })}`)).items[0]

/** Does what a branch would, through the core API. Resolves to the code, or to why there is none. */
export const issueActivationCode = async phone => {
	const customer = await findByPhone(phone)
	return customer
		? (await asCoreSystem(`customers/${customer.id}/activation-code`, {})).code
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
