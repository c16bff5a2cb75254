import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { refresh } from '../api/cache'
import { previewQuery } from '../api/operations'
import { lastRepeatOf, recentPaymentsQuery } from '../api/recentPayments'
import { newKey } from '../device/random'
import { formatTime } from '../i18n/dates'
import { ROUTES } from '../routes'
import { Page } from '../shell'
import { Button, Notice } from '../ui'
import { ConfirmPayment } from './ConfirmPayment'
import { leavePaymentFor } from './leavePaymentFor'
import { usePayer, useUnconfirmed } from './PayerProvider'
import { PaymentRefusal } from './PaymentRefusal'
import { PaymentSummary } from './PaymentSummary'

/** The one review for all seven types. Reach it through `useStartReview`. */
export const ReviewScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const payer = usePayer()
	const unconfirmed = useUnconfirmed()
	const { draft } = route.params
	const [key] = useState(() => newKey())
	const [refused, setRefused] = useState()
	const preview = useQuery(previewQuery(draft.payment))
	// The bank may cap a loan payment lower than the phone did. She sends the amount that she sees.
	const amountCents = preview.data?.amountCents ?? draft.payment.amountCents
	const intent = { ...draft, key, payment: { ...draft.payment, amountCents } }
	const recent = useQuery(recentPaymentsQuery).data
	// A preview that arrives late can be refused because of this very payment.
	const isSent = useStore(payer.store, ({ open }) => open?.key === key)
	const refusal =
		refused ?? (!isSent && [404, 422].includes(preview.error?.status) ? preview.error : undefined)
	const repeatedAt = preview.data ? preview.data.repeatedAt : lastRepeatOf(draft.payment, recent)

	useEffect(() => () => void payer.leave(key).catch(() => {}), [payer, key])
	useEffect(() => void (unconfirmed && leavePaymentFor(ROUTES.UNCONFIRMED)), [unconfirmed])
	// A refusal means that what the phone knew was out of date.
	useEffect(() => void (refusal && refresh('accounts', 'bill', 'pockets')), [refusal])

	const footer = refusal ? (
		<Button kind="secondary" label={t('review.change')} onPress={navigation.goBack} />
	) : (
		<ConfirmPayment
			intent={intent}
			label={t('common.confirm')}
			onOutcome={outcome => setRefused(outcome.refusal)}
		/>
	)

	return (
		<Page
			title={t('review.title')}
			subtitle={intent.step && t('payment.step', { step: intent.step })}
			scrollToTopOn={refusal?.code ?? repeatedAt}
			footer={footer}
		>
			{refusal && <PaymentRefusal error={refusal} />}
			{repeatedAt && !refusal && (
				<Notice
					tone="warning"
					title={t('review.repeatTitle')}
					message={t('review.repeatMessage', { time: formatTime(repeatedAt) })}
				/>
			)}
			<PaymentSummary intent={intent} figures={preview.data} />
		</Page>
	)
}
