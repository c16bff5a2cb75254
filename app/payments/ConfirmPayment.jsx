import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { needsPin } from '../../rules/operationTypes'
import { recentLocation, warmLocation } from '../device/location'
import { useOnline } from '../session/connectivity'
import { ErrorNotice, PinEntry, WriteButton } from '../shell'
import { usePayer } from './PayerProvider'

const DOUBLE_TAP_MS = 500

/**
 * The button that sends an intent, by way of the PIN boxes where its type needs them. `onOutcome`
 * hears every outcome but a denial, which is shown here. `children` are the other actions on offer.
 */
export const ConfirmPayment = ({ intent, label, onOutcome, children }) => {
	const { t } = useTranslation()
	const payer = usePayer()
	const online = useOnline()
	const takesPin = needsPin(intent.payment.type)
	const [askingPin, setAskingPin] = useState(false)

	// The button appears where Continue was. With no PIN to follow, a double tap would skip the review.
	const [armed, setArmed] = useState(takesPin)
	useEffect(() => {
		const timer = setTimeout(setArmed, DOUBLE_TAP_MS, true)
		return () => clearTimeout(timer)
	}, [])

	// Fetched while she reads the review. The payment takes it if it is there, and never waits for it.
	useEffect(() => void warmLocation(), [])

	const send = async pin => {
		const outcome = await payer.pay(intent, { pin, ...recentLocation() })
		if (outcome.denied) throw outcome.denied
		setAskingPin(false)
		onOutcome(outcome)
	}
	const withoutPin = useMutation({ mutationFn: () => send() })

	return (
		<>
			<ErrorNotice error={withoutPin.error} />
			{askingPin ? (
				<PinEntry onSubmit={send} busyLabel={t('review.sending')} editable={online} />
			) : (
				<WriteButton
					label={label}
					disabled={!armed}
					busy={withoutPin.isPending}
					onPress={takesPin ? () => setAskingPin(true) : withoutPin.mutate}
				/>
			)}
			{children}
		</>
	)
}
