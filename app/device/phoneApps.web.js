import { create } from 'zustand'

/**
 * A simulator of the phone's dialler and SMS app, which the sandbox panel draws. `sms` is `works`,
 * `no_airtime` or `no_app`. `opened` is `{app: 'dialler' | 'sms', number, words?}` or null.
 */
export const useSimulatedPhone = create(() => ({ sms: 'works', opened: null }))

const open = opened => {
	useSimulatedPhone.setState({ opened: { ...opened, id: crypto.randomUUID() } })
	return true
}

export const openLink = async url => {
	window.open(url, '_blank', 'noopener')
	return true
}

export const dial = async number => open({ app: 'dialler', number })

export const canText = async () => useSimulatedPhone.getState().sms !== 'no_app'

export const draftText = async (number, words) => (await canText()) && open({ app: 'sms', number, words })
