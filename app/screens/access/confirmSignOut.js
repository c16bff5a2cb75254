import { i18n } from '../../i18n'
import { signOut } from '../../session/session'
import { ask } from '../../shell'

/** Signs her out if she means it: coming back takes data and a text. */
export const confirmSignOut = async () => {
	const question = {
		title: i18n.t('signOut.title'),
		message: i18n.t('signOut.message'),
		yes: i18n.t('signOut.yes'),
		danger: true,
	}
	if (await ask(question)) await signOut()
}
