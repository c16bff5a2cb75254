import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { parseCode } from '../../../rules/pin'
import { requestCode } from '../../api/auth'
import { errorMessage } from '../../i18n/errors'
import { ROUTES } from '../../routes'
import { ErrorNotice, Page, WriteButton } from '../../shell'
import { DigitBoxes, FieldError, Stack, Text } from '../../ui'

export const CodeScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { identifier, challengeId, problem } = route.params
	const [code, setCode] = useState('')

	const resend = useMutation({
		mutationFn: () => requestCode(identifier),
		onSuccess: challenge => {
			navigation.setParams({ ...challenge, problem: undefined })
			toast(t('signIn.resent'))
		},
	})

	const type = digits => {
		const { value } = parseCode(digits)
		setCode(value ? '' : digits)
		if (problem) navigation.setParams({ problem: undefined })
		if (value) navigation.navigate(ROUTES.SIGN_IN_PIN, { challengeId, code: value })
	}

	return (
		<Page
			title={t('signIn.codeTitle')}
			footer={
				<WriteButton
					kind="plain"
					label={t('signIn.resend')}
					busy={resend.isPending}
					onPress={resend.mutate}
				/>
			}
		>
			<Text tone="muted">{t('signIn.codeHint', { identifier })}</Text>
			<Stack gap="sm">
				<DigitBoxes label={t('signIn.code')} value={code} onChange={type} invalid={Boolean(problem)} />
				<FieldError message={problem && errorMessage(problem)} />
			</Stack>
			<ErrorNotice error={resend.error} />
		</Page>
	)
}
