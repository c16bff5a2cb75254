import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { formatPesos } from '../../../rules/money'
import { accountsQuery } from '../../api/accounts'
import { amountWithin, ContinueFooter, useStartReview } from '../../payments'
import { ROUTES } from '../../routes'
import { Page, useForm } from '../../shell'
import { AmountField } from '../../ui'

export const PocketMoveScreen = ({ route }) => {
	const { t } = useTranslation()
	const { pocket, direction } = route.params
	const account = useQuery(accountsQuery).data?.find(({ id }) => id === pocket.accountId)
	const fundsCents = (direction === 'in' ? account?.availableCents : pocket.balanceCents) ?? 0
	const review = useStartReview()

	const form = useForm({
		fields: { amountCents: amountWithin(fundsCents) },
		onSubmit: ({ amountCents }) =>
			review(account, {
				payment: { type: 'pocket_move', pocketId: pocket.id, direction, amountCents },
				to: { name: pocket.name },
				returnTo: ROUTES.POCKETS,
			}),
	})

	return (
		<Page
			title={t(`pockets.move.${direction}`)}
			subtitle={pocket.name}
			footer={<ContinueFooter form={form} account={account} />}
		>
			<AmountField
				autoFocus
				label={t('payment.amount')}
				hint={t('payment.available', { amount: formatPesos(fundsCents) })}
				{...form.text('amountCents')}
			/>
		</Page>
	)
}
