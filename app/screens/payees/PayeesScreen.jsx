import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../routes'
import { Page, WriteButton } from '../../shell'
import { Chips } from '../../ui'
import { PayeeList } from './PayeeList'
import { usePayees } from './usePayees'

const KINDS = ['transfer', 'biller', 'airtime']

export const PayeesScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const [kind, setKind] = useState(KINDS[0])
	const payees = usePayees(kind)
	const options = KINDS.map(value => ({ value, label: t(`payees.kinds.${value}`) }))

	return (
		<Page
			list
			title={t('actions.payees')}
			query={payees.query}
			footer={
				<WriteButton
					icon="plus"
					label={t('payees.add')}
					onPress={() => navigation.navigate(ROUTES.PAYEE_FORM, { kind })}
				/>
			}
		>
			<PayeeList
				kind={kind}
				payees={payees}
				header={
					<Chips
						scroll
						hideLabel
						label={t('payees.kind')}
						options={options}
						value={kind}
						onChange={setKind}
					/>
				}
				onPick={payee => navigation.navigate(ROUTES.PAYEE_FORM, { kind, payeeId: payee.id })}
			/>
		</Page>
	)
}
