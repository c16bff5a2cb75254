import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../routes'
import { signIn } from '../../session/session'
import { Page, PinEntry } from '../../shell'

export const PinScreen = ({ navigation, route }) => {
	const { t } = useTranslation()

	const submit = pin =>
		signIn({ ...route.params, pin }).catch(error => {
			if (error.field !== 'code') throw error
			navigation.popTo(ROUTES.SIGN_IN_CODE, { problem: error.code }, { merge: true })
		})

	return (
		<Page title={t('signIn.pinTitle')}>
			<PinEntry prompt={t('signIn.pinHint')} onSubmit={submit} />
		</Page>
	)
}
