import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../routes'
import { Page, WriteButton } from '../../shell'
import { PayeeList } from '../payees/PayeeList'
import { usePayees } from '../payees/usePayees'

/** Step 1 of a transfer. */
export const RecipientScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const payees = usePayees('transfer')
	const openForm = payeeId =>
		navigation.navigate(ROUTES.PAYEE_FORM, { kind: 'transfer', payeeId, then: ROUTES.TRANSFER_AMOUNT })
	const pick = payee =>
		payee.needsBank ? openForm(payee.id) : navigation.navigate(ROUTES.TRANSFER_AMOUNT, { payee })

	return (
		<Page
			list
			title={t('transfer.recipient')}
			subtitle={t('payment.step', { step: 1 })}
			query={payees.query}
			footer={
				<WriteButton
					kind={payees.all.length ? 'secondary' : 'primary'}
					icon="plus"
					label={t('payees.add')}
					onPress={() => openForm()}
				/>
			}
		>
			<PayeeList kind="transfer" payees={payees} emptyMessage={t('transfer.emptyMessage')} onPick={pick} />
		</Page>
	)
}
