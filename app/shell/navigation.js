import { createNavigationContainerRef, useNavigation } from '@react-navigation/native'
import { ROUTES } from '../routes'

/** The signed-in navigator, for code that runs outside a screen. */
export const signedInNavigation = createNavigationContainerRef()

/** Returns `openHelp({operationId?, topic?})`. Help is a screen of every navigator. */
export const useOpenHelp = () => {
	const navigation = useNavigation()
	return params => navigation.navigate(ROUTES.HELP, params)
}
