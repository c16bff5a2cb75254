import { useTranslation } from 'react-i18next'
import { formatPesos } from '../../rules/money'
import { Fact } from '../ui'

/** Who pays whom and what for, the same on the review and the receipt. */
export const PartyFacts = ({ from, to, concept }) => {
	const { t } = useTranslation()
	return (
		<>
			<Fact label={t('payment.to')} value={to?.name} detail={to?.detail} />
			<Fact label={t('payment.from')} value={from?.name} detail={from?.detail} />
			<Fact label={t('payment.concept')} value={concept} />
		</>
	)
}

/** How a loan payment divides. */
export const SplitFacts = ({ split }) => {
	const { t } = useTranslation()
	return (
		<>
			<Fact
				label={t('payment.toArrears')}
				value={split.toArrearsCents > 0 && formatPesos(split.toArrearsCents)}
			/>
			<Fact
				label={t('payment.toInstallment')}
				value={split.toInstallmentCents > 0 && formatPesos(split.toInstallmentCents)}
			/>
			<Fact label={t('payment.remaining')} value={formatPesos(split.remainingCents)} />
		</>
	)
}
