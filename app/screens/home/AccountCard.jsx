import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { formatPesos } from '../../../rules/money'
import { formatWeekday } from '../../i18n/dates'
import { details, productName } from '../../payments'
import { ROUTES } from '../../routes'
import { Badge, Inline, RowCard } from '../../ui'

const LOOKS = {
	savings: { icon: 'wallet', route: ROUTES.ACCOUNT },
	credit: { icon: 'hand-holding-dollar', route: ROUTES.CREDIT },
	insurance: { icon: 'shield-heart', route: ROUTES.INSURANCE },
}

const LoanBadges = ({ loan: { nextDueDate, arrearsCents, totalDueCents } }) => {
	const { t } = useTranslation()
	return (
		<Inline wrap>
			{nextDueDate && (
				<Badge icon="calendar-day" label={t('credit.nextDue', { date: formatWeekday(nextDueDate) })} />
			)}
			{arrearsCents > 0 && (
				<Badge
					tone="warning"
					icon="triangle-exclamation"
					label={t('credit.inArrears', { amount: formatPesos(arrearsCents) })}
				/>
			)}
			{totalDueCents === 0 && <Badge tone="success" icon="check" label={t('credit.paidOff')} />}
		</Inline>
	)
}

/** One account on Home: what she has in savings, owes next on a loan, or is insured for. */
export const AccountCard = ({ account }) => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { id, type, status, loan, insurance } = account
	const cents = type === 'savings' ? account.availableCents : loan?.nextDueCents || undefined
	const about = insurance
		? t('accounts.coverage', { amount: formatPesos(insurance.coverageCents) })
		: loan?.groupName

	return (
		<RowCard
			icon={LOOKS[type].icon}
			title={productName(account.productName)}
			detail={details(about ?? account.maskedNumber, status !== 'active' && t(`accounts.status.${status}`))}
			value={cents !== undefined && formatPesos(cents)}
			onPress={() => navigation.navigate(LOOKS[type].route, { accountId: id })}
		>
			{loan && <LoanBadges loan={loan} />}
		</RowCard>
	)
}
