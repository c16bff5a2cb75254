import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { Page, WriteButton } from '../shell'
import { Button, FieldError, Notice } from '../ui'
import { ConfirmPayment } from './ConfirmPayment'
import { usePayer, useUnconfirmed } from './PayerProvider'
import { PaymentHelpButton } from './PaymentHelpButton'
import { PaymentRefusal } from './PaymentRefusal'
import { PaymentSummary } from './PaymentSummary'

/** A payment that went unanswered: she retries it with the same key, or voids it. */
export const UnconfirmedScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const payer = usePayer()
	const [intent] = useState(useUnconfirmed())
	const [outcome, setOutcome] = useState({})

	const cancel = useMutation({
		mutationFn: payer.cancel,
		onSuccess: result => {
			if (!result?.voided) return setOutcome({ ...result })
			toast.success(t('unconfirmed.cancelled'))
			navigation.popToTop()
		},
	})

	const footer = outcome.refusal ? (
		<Button label={t('common.done')} onPress={navigation.popToTop} />
	) : (
		<>
			<FieldError message={outcome.unconfirmed && t('unconfirmed.stillUnknown')} />
			<ConfirmPayment intent={intent} label={t('unconfirmed.retry')} onOutcome={setOutcome}>
				<WriteButton
					kind="plain"
					label={t('unconfirmed.cancel')}
					busy={cancel.isPending}
					onPress={cancel.mutate}
				/>
			</ConfirmPayment>
		</>
	)

	return (
		<Page title={t('unconfirmed.title')} footer={intent && footer}>
			{outcome.refusal ? (
				<PaymentRefusal error={outcome.refusal} />
			) : (
				<Notice tone="warning" title={t('unconfirmed.headline')} message={t('unconfirmed.message')}>
					<PaymentHelpButton />
				</Notice>
			)}
			{intent && <PaymentSummary intent={intent} figures={{ availableAfterCents: undefined }} />}
		</Page>
	)
}
