import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { parsePin } from '../../../rules/pin'
import { changePin } from '../../session/profile'
import { Page, useForm, useLeaveGuard } from '../../shell'
import { Notice } from '../../ui'
import { NEW_PIN_FIELDS, NewPinFields, NewPinFooter, PinField, usePinFields } from '../access/NewPinFields'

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
	const pins = usePinFields(form, ['pin', ...Object.keys(NEW_PIN_FIELDS)], 'pin')

	return (
		<Page
			title={t('profile.changePin')}
			scrollToEndOn={pins.active === 'newPinAgain'}
			footer={<NewPinFooter form={form} pins={pins} />}
		>
			{form.error?.unanswered && <Notice tone="warning" message={t('changePin.unconfirmed')} />}
			<PinField label={t('changePin.current')} {...pins.field('pin')} />
			<NewPinFields pins={pins} />
		</Page>
	)
}
