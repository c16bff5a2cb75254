import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { formatPesos } from '../../rules/money'
import { operationQuery } from '../api/operations'
import { needsAttention, recentPaymentsQuery } from '../api/recentPayments'
import { ROUTES } from '../routes'
import { Row, RowGroup } from '../ui'
import { recipientOf, STATUS_LOOKS } from './labels'
import { useUnconfirmed } from './PayerProvider'

const FOLLOW_MS = 10_000

const OperationReminder = ({ operation }) => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { id, status, amountCents } = operation
	useQuery({ ...operationQuery(id, FOLLOW_MS), initialData: operation, enabled: useIsFocused() })
	return (
		<Row
			{...STATUS_LOOKS[status]}
			title={`${t(`receipt.status.${status}`)}: ${formatPesos(amountCents)}`}
			detail={recipientOf(operation).name}
			onPress={() => navigation.navigate(ROUTES.RECEIPT, { operationId: id })}
		/>
	)
}

/** Leads to each payment that is unconfirmed or pending, or that failed after she left its receipt. */
export const PaymentReminders = () => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const intent = useUnconfirmed()
	const waiting = useQuery(recentPaymentsQuery).data?.filter(needsAttention) ?? []
	if (!intent && !waiting.length) return null

	return (
		<RowGroup>
			{intent && (
				<Row
					icon="triangle-exclamation"
					tone="warning"
					title={`${t('unconfirmed.title')}: ${formatPesos(intent.payment.amountCents)}`}
					detail={t('unconfirmed.reminder')}
					onPress={() => navigation.navigate(ROUTES.UNCONFIRMED)}
				/>
			)}
			{waiting.map(({ operation }) => (
				<OperationReminder key={operation.id} operation={operation} />
			))}
		</RowGroup>
	)
}
