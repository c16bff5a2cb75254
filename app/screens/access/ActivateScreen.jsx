import { useTranslation } from 'react-i18next'
import { parseActivationCode } from '../../../rules/access'
import { activate } from '../../session/session'
import { FormFooter, Page, useForm, useLeaveGuard, useOpenHelp } from '../../shell'
import { Button, Text, TextField } from '../../ui'
import { offerBiometrics } from './biometrics'
import { backIfWrongCode } from './CodeScreen'
import { NEW_PIN_FIELDS, NewPinFields } from './NewPinFields'

/** A first or a forgotten PIN. She comes here with the texted code. */
export const ActivateScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	const form = useForm({
		fields: { activationCode: parseActivationCode, ...NEW_PIN_FIELDS },
		initial: { activationCode: route.params.activationCode ?? '' },
		onSubmit: ({ activationCode, newPin }) =>
			activate({ ...route.params, activationCode, pin: newPin }).then(
				() => void offerBiometrics(),
				backIfWrongCode(navigation, { activationCode }),
			),
	})
	useLeaveGuard(form)

	return (
		<Page title={t('activate.title')} footer={<FormFooter form={form} label={t('newPin.save')} />}>
			<Text tone="muted">{t('activate.intro')}</Text>
			<TextField
				label={t('activate.code')}
				inputMode="numeric"
				autoComplete="off"
				{...form.text('activationCode')}
			/>
			<NewPinFields form={form} />
			<Button kind="plain" icon="headset" label={t('common.getHelp')} onPress={openHelp} />
		</Page>
	)
}
