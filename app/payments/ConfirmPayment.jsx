import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { needsPin } from '../../rules/operations'
import { useOnline } from '../session/connectivity'
import { ErrorNotice, PinEntry, WriteButton } from '../shell'
import { usePayer } from './PayerProvider'

/**
 * The button that sends an intent, by way of the PIN boxes where its type needs them. `onOutcome`
 * hears every outcome but a denial, which is shown here. `children` are the other actions on offer.
 */
export const ConfirmPayment = ({ intent, label, onOutcome, children }) => {
	const { t } = useTranslation()
	const payer = usePayer()
	const online = useOnline()
	const [askingPin, setAskingPin] = useState(false)

	const send = async pin => {
		const outcome = await payer.pay(intent, { pin })
		if (outcome.denied) throw outcome.denied
		setAskingPin(false)
		onOutcome(outcome)
	}
	const withoutPin = useMutation({ mutationFn: () => send() })

	if (askingPin) return <PinEntry onSubmit={send} busyLabel={t('review.sending')} editable={online} />
	return (
		<>
			<ErrorNotice error={withoutPin.error} />
			<WriteButton
				label={label}
				busy={withoutPin.isPending}
				onPress={needsPin(intent.payment.type) ? () => setAskingPin(true) : withoutPin.mutate}
			/>
			{children}
		</>
	)
}
