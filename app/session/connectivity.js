import { focusManager, onlineManager } from '@tanstack/react-query'
import debounce from 'lodash/debounce'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { client } from '../api/client'
import { onNetworkChange } from '../device/network'

// Long enough for the false alarm that phones raise on resuming to pass.
const SETTLE_MS = 700
const PROBE_TIMEOUT_MS = 8000
const PROBE_AGAIN_MS = 5000

/** Offline means that our API cannot be reached, whatever the phone says of its networks. */
export const connectivity = create(() => ({ online: true }))

export const useOnline = () => connectivity(state => state.online)

const setOnline = online => {
	if (online === connectivity.getState().online) return
	connectivity.setState({ online })
	onlineManager.setOnline(online)
}

/** Keeps `online` true to life. Any answer proves it; only a failed probe of `/health` ends it. */
export const watchConnectivity = () => {
	let retry
	let probing = false
	let answers = 0

	const probe = async () => {
		if (probing) return
		clearTimeout(retry)
		probing = true
		const answersBefore = answers
		await client.get('/health', undefined, { timeout: PROBE_TIMEOUT_MS }).catch(() => {})
		probing = false
		if (answers !== answersBefore) return
		setOnline(false)
		if (focusManager.isFocused()) retry = setTimeout(probe, PROBE_AGAIN_MS)
	}
	const probeSoon = debounce(probe, SETTLE_MS)

	const stops = [
		onNetworkChange(probeSoon),
		client.observe(({ error }) => {
			if (error?.code !== 'unreachable') {
				answers++
				setOnline(true)
			} else if (!probing) probeSoon()
		}),
	]
	const appState = AppState.addEventListener('change', state => {
		focusManager.setFocused(state === 'active')
		if (state === 'active' && !connectivity.getState().online) probe()
	})

	return () => {
		stops.forEach(stop => stop())
		appState.remove()
		probeSoon.cancel()
		clearTimeout(retry)
	}
}
