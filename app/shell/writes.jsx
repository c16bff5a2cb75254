import { useTranslation } from 'react-i18next'
import { errorMessage } from '../i18n/errors'
import { useOnline } from '../session/connectivity'
import { Button, Notice } from '../ui'
import { useOpenHelp } from './navigation'

/** A button for anything that needs the bank. Offline it is disabled: nothing is queued. */
export const WriteButton = ({ disabled, ...button }) => (
	<Button disabled={!useOnline() || disabled} {...button} />
)

/** An error that belongs to no field, if there is one. A lock-out or a freeze offers Help. */
export const ErrorNotice = ({ error }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	if (!error) return null
	return (
		<Notice tone="danger" message={errorMessage(error)}>
			{(error.status === 423 || error.code === 'access_frozen') && (
				<Button kind="plain" label={t('common.getHelp')} onPress={openHelp} />
			)}
		</Notice>
	)
}

/** The footer of a form from `useForm`: its error, and the button that submits it. */
export const FormFooter = ({ form, ...button }) => (
	<>
		<ErrorNotice error={form.error} />
		<WriteButton busy={form.busy} onPress={form.submit} {...button} />
	</>
)
