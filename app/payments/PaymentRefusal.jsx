import { useTranslation } from 'react-i18next'
import { errorMessage } from '../i18n/errors'
import { Notice } from '../ui'
import { PaymentHelpButton } from './PaymentHelpButton'

/** Why the bank will not make a payment, and that it cost her nothing. */
export const PaymentRefusal = ({ error }) => {
	const { t } = useTranslation()
	return (
		<Notice tone="danger" title={errorMessage(error)} message={t('review.nothingCharged')}>
			<PaymentHelpButton />
		</Notice>
	)
}
