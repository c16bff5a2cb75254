import { ROUTES } from '../../routes'
import { CodeScreen } from './CodeScreen'
import { PinScreen } from './PinScreen'
import { WelcomeScreen } from './WelcomeScreen'

/** The screens that stand before the bank, by session status. Each list starts with its first screen. */
export const GATE_SCREENS = {
	signedOut: {
		[ROUTES.WELCOME]: WelcomeScreen,
		[ROUTES.SIGN_IN_CODE]: CodeScreen,
		[ROUTES.SIGN_IN_PIN]: PinScreen,
	},
}
