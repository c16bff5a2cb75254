import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../routes'
import { signIn } from '../../session/signIn'
import { Button } from '../../ui'
import { offerBiometrics } from './biometrics'
import { backIfWrongCode } from './CodeScreen'
import { PinPage } from './PinPage'

export const PinScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const choosePin = () => navigation.navigate(ROUTES.ACTIVATE, route.params)

	const submit = pin =>
		signIn({ ...route.params, pin }).then(
			() => void offerBiometrics(),
			error => (error.code === 'activation_required' ? choosePin() : backIfWrongCode(navigation)(error)),
		)

	return (
		<PinPage message={t('signIn.pinHint')} prompt={t('lock.prompt')} onSubmit={submit}>
			<Button kind="plain" label={t('signIn.noPin')} onPress={choosePin} />
		</PinPage>
	)
}
