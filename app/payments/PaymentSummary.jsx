import { useTranslation } from 'react-i18next'
import { FEE_CENTS, formatPesos } from '../../rules/money'
import { useBalanceFormat } from '../shell'
import { Badge, Card, Fact, HeroAmount, Stack } from '../ui'
import { PartyFacts, SplitFacts } from './PaymentFacts'

/** What a payment will do. The bank's `figures` replace the phone's as soon as they arrive. */
export const PaymentSummary = ({ intent, figures }) => {
	const { t } = useTranslation()
	const formatBalance = useBalanceFormat()
	const { payment, from, to } = intent
	const {
		amountCents,
		feeCents = FEE_CENTS,
		split,
		availableAfterCents,
	} = { ...payment, ...intent.figures, ...figures }

	return (
		<Stack>
			<HeroAmount label={t(`types.${payment.type}`)} cents={amountCents}>
				{feeCents === 0 && <Badge tone="success" icon="check" label={t('payment.noCommission')} />}
			</HeroAmount>
			<Card>
				<PartyFacts from={from} to={to} concept={payment.concept} />
			</Card>
			{split && (
				<Card>
					<SplitFacts split={split} />
				</Card>
			)}
			<Card>
				<Fact label={t('payment.fee')} value={formatPesos(feeCents)} />
				<Fact strong label={t('payment.total')} value={formatPesos(amountCents + feeCents)} />
				<Fact
					label={t('payment.availableAfter')}
					value={availableAfterCents >= 0 && formatBalance(availableAfterCents)}
				/>
			</Card>
		</Stack>
	)
}
