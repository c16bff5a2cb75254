import { useState, useSyncExternalStore } from 'react'
import { Branch } from './Branch'
import { Customers } from './Customers'
import { Networks } from './Networks'
import './panel.css'
import { useSandboxState } from './sandboxApi'
import { SimulatedPhone } from './SimulatedPhone'
import { Texts } from './Texts'

const wideScreen = matchMedia('(min-width: 860px)')
const onResize = listener => {
	wideScreen.addEventListener('change', listener)
	return () => wideScreen.removeEventListener('change', listener)
}

const Sheet = () => {
	const state = useSandboxState()
	return (
		<div className="sheet" tabIndex={0}>
			<div>
				<h2>Sandbox</h2>
				<small>Play money. The networks and the SMS gateway are simulators.</small>
			</div>
			{state && (
				<>
					<Customers {...state} />
					<Texts {...state} />
					<SimulatedPhone {...state} />
					<Networks {...state} />
					<Branch {...state} />
				</>
			)}
		</div>
	)
}

/** The sandbox's controls: beside the phone on a wide screen, and folded away on a narrow one. */
export const Panel = () => {
	const isWide = useSyncExternalStore(onResize, () => wideScreen.matches)
	const [unfolded, setUnfolded] = useState(false)
	return (
		<>
			{(isWide || unfolded) && <Sheet />}
			{!isWide && (
				<button className="handle" aria-expanded={unfolded} onClick={() => setUnfolded(!unfolded)}>
					Sandbox
				</button>
			)}
		</>
	)
}
