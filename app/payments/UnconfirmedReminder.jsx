import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { formatMoney } from '../../rules/money'
import { ROUTES } from '../routes'
import { Row, RowGroup } from '../ui'
import { useUnconfirmed } from './PayerProvider'

/** Leads to the unconfirmed payment, while there is one. */
export const UnconfirmedReminder = () => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const intent = useUnconfirmed()
	if (!intent) return null
	return (
		<RowGroup>
			<Row
				icon="triangle-exclamation"
				tone="warning"
				title={`${t('unconfirmed.title')}: ${formatMoney(intent.payment.amountCents)}`}
				detail={t('unconfirmed.reminder')}
				onPress={() => navigation.navigate(ROUTES.UNCONFIRMED)}
			/>
		</RowGroup>
	)
}
