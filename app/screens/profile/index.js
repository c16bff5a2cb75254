import { ROUTES } from '../../routes'
import { ChangePhoneScreen } from './ChangePhoneScreen'
import { ChangePinScreen } from './ChangePinScreen'
import { ContactDetailsScreen } from './ContactDetailsScreen'
import { DataDeletionScreen } from './DataDeletionScreen'

export { ProfileScreen } from './ProfileScreen'

/** The screens that open from Profile. */
export const PROFILE_SCREENS = {
	[ROUTES.CONTACT_DETAILS]: ContactDetailsScreen,
	[ROUTES.CHANGE_PHONE]: ChangePhoneScreen,
	[ROUTES.CHANGE_PIN]: ChangePinScreen,
	[ROUTES.DATA_DELETION]: DataDeletionScreen,
}
