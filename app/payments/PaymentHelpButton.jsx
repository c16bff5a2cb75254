import { useTranslation } from 'react-i18next'
import { useOpenHelp } from '../shell'
import { Button } from '../ui'

/** Opens Help about a payment, with its operation attached if it has one. */
export const PaymentHelpButton = ({ operationId }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	return (
		<Button
			kind="plain"
			icon="headset"
			label={t('payment.getHelp')}
			onPress={() => openHelp({ operationId, topic: 'payment' })}
		/>
	)
}
