import { create } from 'zustand'
import { storage } from '../device/storage'

const NAME = 'balancesHidden'

/** Whether she has hidden her balances from whoever looks over her shoulder. It is this phone's setting. */
export const useBalancesHidden = create(() => false)

export const restoreBalancesHidden = async () =>
	useBalancesHidden.setState(Boolean(await storage.read(NAME).catch(() => false)), true)

/** Hides or shows them. If the disk fails, the choice lasts until the app ends. */
export const setBalancesHidden = isHidden => {
	useBalancesHidden.setState(isHidden, true)
	storage.write(NAME, isHidden).catch(() => {})
}
