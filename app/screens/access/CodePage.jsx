import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { parseCode } from '../../../rules/pin'
import { errorMessage } from '../../i18n/errors'
import { ErrorNotice, Page, useOpenHelp, WriteButton } from '../../shell'
import { Button, DigitBoxes, FieldError, Stack, Text } from '../../ui'

/**
 * Asks for a texted code, and calls `onCode` on its sixth digit. `problem` is what was wrong with the
 * last one, and shows until she types again. `onResend` asks for a new code, and may throw.
 */
export const CodePage = ({ hint, problem, onCode, onResend, ...page }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	const [code, setCode] = useState('')
	const resend = useMutation({ mutationFn: () => onResend(), onSuccess: () => toast(t('signIn.resent')) })
	const message = problem && !code ? errorMessage(problem) : undefined

	const type = digits => {
		const { value } = parseCode(digits)
		setCode(value ? '' : digits)
		if (value) onCode(value)
	}

	const footer = (
		<WriteButton kind="plain" label={t('signIn.resend')} busy={resend.isPending} onPress={resend.mutate} />
	)

	return (
		<Page title={t('signIn.codeTitle')} footer={footer} {...page}>
			<Text tone="muted">{hint}</Text>
			<Stack gap="sm">
				<DigitBoxes label={t('signIn.code')} value={code} onChange={type} invalid={Boolean(message)} />
				<FieldError message={message} />
			</Stack>
			<ErrorNotice error={resend.error} />
			<Button
				kind="plain"
				icon="headset"
				label={t('common.getHelp')}
				onPress={() => openHelp({ topic: 'access' })}
			/>
		</Page>
	)
}
