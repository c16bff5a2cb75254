import { ROUTES } from '../../routes'
import { ActivateScreen } from './ActivateScreen'
import { CodeScreen } from './CodeScreen'
import { LockScreen } from './LockScreen'
import { PinScreen } from './PinScreen'
import { WelcomeScreen } from './WelcomeScreen'

export { PrivacyCover } from './PrivacyCover'

/** The screens that stand before the bank, by session status. Each list starts with its first screen. */
export const GATE_SCREENS = {
	signedOut: {
		[ROUTES.WELCOME]: WelcomeScreen,
		[ROUTES.SIGN_IN_CODE]: CodeScreen,
		[ROUTES.SIGN_IN_PIN]: PinScreen,
		[ROUTES.ACTIVATE]: ActivateScreen,
	},
	locked: { [ROUTES.LOCK]: LockScreen },
}
