import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { accountsQuery } from '../api/accounts'
import { operationQuery } from '../api/operations'
import { Loaded, Page } from '../shell'
import { Button } from '../ui'
import { partiesOf } from './labels'
import { PaymentHelpButton } from './PaymentHelpButton'
import { Receipt } from './Receipt'

/** An operation's receipt. It follows a pending operation to its end. */
export const ReceiptScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { operationId } = route.params
	const query = useQuery(operationQuery(operationId))
	const accounts = useQuery(accountsQuery).data

	return (
		<Page
			title={t('receipt.title')}
			query={query}
			footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
		>
			<Loaded query={query}>
				{operation => (
					<Receipt
						receipt={{
							...operation,
							...partiesOf(
								operation,
								accounts?.find(({ id }) => id === operation.sourceAccountId),
							),
						}}
					/>
				)}
			</Loaded>
			<PaymentHelpButton operationId={operationId} />
		</Page>
	)
}
