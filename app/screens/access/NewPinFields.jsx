import { useTranslation } from 'react-i18next'
import { parseNewPin, parsePin } from '../../../rules/pin'
import { TextField } from '../../ui'

/** A form field for a PIN. */
export const PinField = props => (
	<TextField secureTextEntry inputMode="numeric" autoComplete="off" {...props} />
)

/** The `useForm` fields behind `NewPinFields`. */
export const NEW_PIN_FIELDS = {
	newPin: parseNewPin,
	newPinAgain: (text, { newPin }) =>
		parsePin(text).value === parsePin(newPin).value ? { value: null } : { problem: 'pin_mismatch' },
}

/** The PIN that she is choosing, typed twice. */
export const NewPinFields = ({ form }) => {
	const { t } = useTranslation()
	return (
		<>
			<PinField label={t('newPin.label')} hint={t('newPin.hint')} {...form.text('newPin')} />
			<PinField label={t('newPin.again')} {...form.text('newPinAgain')} />
		</>
	)
}
