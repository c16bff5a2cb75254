import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { parsePin } from '../../../rules/pin'
import { changePin } from '../../session/profile'
import { FormFooter, Page, useForm, useLeaveGuard } from '../../shell'
import { Notice } from '../../ui'
import { NEW_PIN_FIELDS, NewPinFields, PinField } from '../access/NewPinFields'

export const ChangePinScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const form = useForm({
		fields: { pin: parsePin, ...NEW_PIN_FIELDS },
		onSubmit: async ({ pin, newPin }) => {
			await changePin({ pin, newPin })
			toast.success(t('changePin.done'))
			navigation.goBack()
		},
	})
	useLeaveGuard(form)

	return (
		<Page title={t('profile.changePin')} footer={<FormFooter form={form} label={t('newPin.save')} />}>
			{form.error?.unanswered && <Notice tone="warning" message={t('changePin.unconfirmed')} />}
			<PinField label={t('changePin.current')} {...form.text('pin')} />
			<NewPinFields form={form} />
		</Page>
	)
}
