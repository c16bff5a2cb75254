import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../routes'
import { signIn } from '../../session/signIn'
import { Page, PinEntry } from '../../shell'
import { Button } from '../../ui'
import { offerBiometrics } from './biometrics'
import { backIfWrongCode } from './CodeScreen'

export const PinScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const choosePin = () => navigation.navigate(ROUTES.ACTIVATE, route.params)

	const submit = pin =>
		signIn({ ...route.params, pin }).then(
			() => void offerBiometrics(),
			error => (error.code === 'activation_required' ? choosePin() : backIfWrongCode(navigation)(error)),
		)

	return (
		<Page
			title={t('signIn.pinTitle')}
			footer={<Button kind="plain" label={t('signIn.noPin')} onPress={choosePin} />}
		>
			<PinEntry prompt={t('signIn.pinHint')} onSubmit={submit} />
		</Page>
	)
}
