import { useState } from 'react'
import { create } from 'zustand'
import { useSimulatedPhone } from '../../app/device/phoneApps'
import { useSession } from '../../app/session/session'
import { formatPhone } from '../../rules/phone'
import './phoneApp.css'
import { control } from './sandboxApi'

// Fictional, and no customer's.
const STRANGER = '5550109999'

/** A number typed into the panel, for the SIM of the simulated phone. */
export const useTypedSim = create(() => '')

/** The number of the SIM unless one is typed: the signed-in customer's, or one that the bank does not know. */
export const useUsualSim = () => useSession(session => session.user?.phone ?? STRANGER)

const close = () => useSimulatedPhone.setState({ opened: null })

const Draft = ({ id, number, words }) => {
	const [typedSim, usualSim] = [useTypedSim(), useUsualSim()]
	const [failure, setFailure] = useState()
	const send = async event => {
		event.preventDefault()
		if (useSimulatedPhone.getState().sms === 'no_airtime') return setFailure('Not sent: no airtime')
		const text = { id, from: typedSim || `+521${usualSim}`, text: new FormData(event.target).get('words') }
		const response = await control('sms', text).catch(() => undefined)
		if (response?.ok) close()
		else setFailure('Not sent: the sandbox did not take it')
	}

	return (
		<form onSubmit={send} aria-label="Simulated SMS app">
			<small role="status">{failure ?? `Simulated SMS app, to ${number}`}</small>
			<input name="words" aria-label="Text" defaultValue={words} size={6} />
			<button>Send</button>
			<button type="button" onClick={close}>
				Discard
			</button>
		</form>
	)
}

const Dialler = ({ number }) => (
	<form onSubmit={event => event.preventDefault()} aria-label="Simulated dialler">
		<small>Simulated dialler</small>
		<span role="status">Calling {formatPhone(number)}…</span>
		<button onClick={close}>Hang up</button>
	</form>
)

/** The dialler or the SMS app of the simulated phone, while the app has one open. */
export const PhoneApp = () => {
	const opened = useSimulatedPhone(phone => phone.opened)
	if (!opened) return null
	return opened.app === 'sms' ? <Draft key={opened.id} {...opened} /> : <Dialler {...opened} />
}
