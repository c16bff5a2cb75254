import { createNavigationContainerRef, useIsFocused, useNavigation } from '@react-navigation/native'
import { ROUTES } from '../routes'
import { useAway } from '../session/absence'
import { useSession } from '../session/session'

/** The signed-in navigator, for code that runs outside a screen. */
export const signedInNavigation = createNavigationContainerRef()

/** Whether she can see this screen: it is in front, unlocked, and the app is in her hands. */
export const useIsInSight = () => {
	const isUnlocked = useSession(session => session.status === 'open')
	const isAway = useAway()
	return useIsFocused() && isUnlocked && !isAway
}

/** Returns `openHelp({operationId?, topic?})`. Help is a screen of every navigator. */
export const useOpenHelp = () => {
	const navigation = useNavigation()
	return params => navigation.navigate(ROUTES.HELP, params)
}
