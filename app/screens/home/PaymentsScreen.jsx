import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { homeQuery } from '../../api/home'
import { TYPE_ICONS, PaymentReminders, useMoneyActions } from '../../payments'
import { ROUTES } from '../../routes'
import { Page } from '../../shell'
import { BelowTheFold, Row, RowGroup } from '../../ui'
import { QUICK_ACTIONS } from './actions'

const OPERATIONS = [...QUICK_ACTIONS, { name: 'donate', icon: TYPE_ICONS.donation, route: ROUTES.DONATE }]

const RECORDS = [
	{ name: 'history', icon: 'receipt', route: ROUTES.HISTORY },
	{ name: 'payees', icon: 'address-book', route: ROUTES.PAYEES },
	{ name: 'directDebit', icon: TYPE_ICONS.direct_debit, route: ROUTES.DIRECT_DEBITS },
	{ name: 'payroll', icon: 'briefcase', route: ROUTES.PAYROLL },
]

export const PaymentsScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const home = useQuery(homeQuery)
	const { disabled, start } = useMoneyActions()

	return (
		<Page title={t('tabs.payments')} query={home}>
			<PaymentReminders />
			<RowGroup title={t('home.alwaysFree')}>
				{OPERATIONS.map(({ name, icon, route }) => (
					// Pockets can be read offline.
					<Row
						key={name}
						icon={icon}
						title={t(`actions.${name}`)}
						disabled={disabled && name !== 'pockets'}
						onPress={() => start(route)}
					/>
				))}
			</RowGroup>
			<BelowTheFold>
				<RowGroup title={t('home.manage')}>
					{RECORDS.map(({ name, icon, route }) => (
						<Row
							key={name}
							icon={icon}
							title={t(`actions.${name}`)}
							onPress={() => navigation.navigate(route)}
						/>
					))}
				</RowGroup>
			</BelowTheFold>
		</Page>
	)
}
