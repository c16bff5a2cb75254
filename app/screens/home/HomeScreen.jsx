import { useQuery } from '@tanstack/react-query'
import sumBy from 'lodash/sumBy'
import { useTranslation } from 'react-i18next'
import { accountsQuery, payingAccounts } from '../../api/accounts'
import { PaymentReminders, useMoneyActions } from '../../payments'
import { ROUTES } from '../../routes'
import { useSession } from '../../session/session'
import { Loaded, Page, usePullToRefresh, WriteButton } from '../../shell'
import { EmptyState, HeroAmount, IconButton, Section, Tiles } from '../../ui'
import { CallbackReminder } from '../help'
import { AccountCard } from './AccountCard'
import { QUICK_ACTIONS } from './actions'

export const HomeScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const firstName = useSession(state => state.user?.name.split(' ')[0])
	const query = useQuery(accountsQuery)
	const refresh = usePullToRefresh(query)
	const { disabled, start } = useMoneyActions()
	const tiles = QUICK_ACTIONS.map(({ name, icon, route }) => ({
		icon,
		label: t(`actions.${name}`),
		onPress: () => start(route),
	}))

	return (
		<Page
			title={t('home.greeting', { name: firstName })}
			action={
				<IconButton
					icon="rotate"
					tone="muted"
					label={t('home.refresh')}
					disabled={disabled}
					onPress={refresh.onRefresh}
				/>
			}
			query={query}
			refresh={refresh}
		>
			<PaymentReminders />
			<CallbackReminder />
			<Loaded query={query}>
				{accounts => (
					<>
						{accounts.some(({ type, status }) => type === 'savings' && status !== 'closed') ? (
							<>
								<HeroAmount
									label={t('home.available')}
									cents={sumBy(payingAccounts(accounts), 'availableCents')}
								/>
								<Tiles tiles={tiles} disabled={disabled} />
							</>
						) : (
							<EmptyState icon="wallet" title={t('home.noSavingsTitle')} message={t('home.noSavingsMessage')}>
								<WriteButton
									label={t('home.openAccount')}
									onPress={() => navigation.navigate(ROUTES.OPEN_ACCOUNT)}
								/>
							</EmptyState>
						)}
						{accounts.length > 0 && (
							<Section title={t('home.accounts')}>
								{accounts.map(account => (
									<AccountCard key={account.id} account={account} />
								))}
							</Section>
						)}
					</>
				)}
			</Loaded>
		</Page>
	)
}
