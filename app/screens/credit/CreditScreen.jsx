import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { addDays } from '../../../rules/calendar'
import { formatPesos } from '../../../rules/money'
import { loanQuery } from '../../api/accounts'
import { formatWeekday } from '../../i18n/dates'
import { useMoneyActions } from '../../payments'
import { ROUTES } from '../../routes'
import { Loaded, Page, usePullToRefresh, WriteButton } from '../../shell'
import { Card, Fact, HeroAmount, List, ProgressBar, Stack, Text } from '../../ui'
import { GroupPicture } from './GroupPicture'
import { InstallmentRow } from './InstallmentRow'

const isWeekly = ([first, second]) => second?.dueDate === addDays(first.dueDate, 7)

const LoanSummary = ({ loan }) => {
	const { t } = useTranslation()
	const { installments, periodNumber, nextDueDate, arrearsCents } = loan
	const period = t(isWeekly(installments) ? 'credit.week' : 'credit.installment', {
		number: periodNumber,
		total: installments.length,
	})

	return (
		<>
			<HeroAmount label={t('credit.totalDue')} cents={loan.totalDueCents} />
			<Card>
				<Stack gap="sm">
					<Text variant="label">{period}</Text>
					<ProgressBar label={period} value={periodNumber} max={installments.length} />
				</Stack>
				<Fact label={t('credit.kind')} value={t(`credit.kinds.${loan.kind}`)} />
				{nextDueDate && (
					<Fact
						label={t('credit.nextInstallment')}
						value={formatPesos(loan.nextDueCents)}
						detail={formatWeekday(nextDueDate)}
					/>
				)}
				<Fact
					label={t('credit.arrears')}
					value={formatPesos(arrearsCents)}
					tone={arrearsCents ? 'warning' : 'text'}
				/>
				<Fact label={t('credit.principal')} value={formatPesos(loan.outstandingCents)} />
			</Card>
			{loan.group && <GroupPicture name={loan.groupName} group={loan.group} />}
		</>
	)
}

export const CreditScreen = ({ route }) => {
	const { t } = useTranslation()
	const { accountId } = route.params
	const query = useQuery(loanQuery(accountId))
	const { start } = useMoneyActions()
	const loan = query.data
	const row = installment => <InstallmentRow installment={installment} />

	return (
		<Page
			list
			title={t('credit.title')}
			query={query}
			footer={
				loan?.totalDueCents > 0 && (
					<WriteButton label={t('credit.pay')} onPress={() => start(ROUTES.PAY_CREDIT, { accountId })} />
				)
			}
		>
			<List
				refresh={usePullToRefresh(query)}
				header={<Loaded query={query}>{() => <LoanSummary loan={loan} />}</Loaded>}
				sections={[{ title: t('credit.schedule'), items: loan?.installments ?? [], row }]}
			/>
		</Page>
	)
}
