import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { splitPayment } from '../../../rules/loans'
import { formatPesos, parseAmount } from '../../../rules/money'
import { formatWeekday } from '../../i18n/dates'
import {
	accountParty,
	affordable,
	ContinueFooter,
	SourceField,
	useSource,
	useStartReview,
} from '../../payments'
import { asIs, Loaded, Page, useForm } from '../../shell'
import { AmountField, Choices, EmptyState } from '../../ui'

const amountOptions = (t, { nextDueCents, nextDueDate, totalDueCents, arrearsCents }) =>
	[
		nextDueDate && {
			value: 'next',
			label: t('credit.nextInstallment'),
			detail: formatWeekday(nextDueDate),
			amount: formatPesos(nextDueCents),
		},
		{
			value: 'total',
			label: t('credit.totalDue'),
			detail: arrearsCents > 0 && t('credit.includesArrears', { amount: formatPesos(arrearsCents) }),
			amount: formatPesos(totalDueCents),
		},
		{ value: 'other', label: t('payment.otherAmount') },
	].filter(Boolean)

const PayLoan = ({ source, account, loanChoice }) => {
	const { t } = useTranslation()
	const review = useStartReview()
	const { loan } = account

	// The cap applies before the funds check.
	const parsePayment = (text, { option }) => {
		const presets = { next: loan.nextDueCents, total: loan.totalDueCents }
		const { value, problem } = option === 'other' ? parseAmount(text) : { value: presets[option] }
		return affordable(
			{ value: splitPayment(loan, value).amountCents, problem },
			source.account?.availableCents,
		)
	}

	const form = useForm({
		fields: { option: asIs, amountCents: parsePayment },
		initial: { option: loan.arrearsCents ? 'total' : 'next' },
		onSubmit: ({ amountCents }) =>
			review(source.account, {
				payment: { type: 'credit_payment', loanAccountId: account.id, amountCents },
				to: accountParty(account),
				split: splitPayment(loan, amountCents),
			}),
	})
	const amount = form.text('amountCents')
	const isOther = form.values.option === 'other'

	return (
		<Page
			title={t('actions.payCredit')}
			query={source.query}
			footer={<ContinueFooter form={form} account={source.account} problem={!isOther && amount.error} />}
		>
			{loanChoice}
			<SourceField source={source} />
			<Choices label={t('credit.howMuch')} options={amountOptions(t, loan)} {...form.choice('option')} />
			{isOther && (
				<AmountField
					autoFocus
					label={t('payment.amount')}
					hint={t('credit.capHint', { amount: formatPesos(loan.totalDueCents) })}
					{...amount}
				/>
			)}
		</Page>
	)
}

/** Pays the loan in `accountId`, or her first with something due. */
export const PayCreditScreen = ({ route }) => {
	const { t } = useTranslation()
	const source = useSource()
	const [chosenId, choose] = useState(route.params?.accountId)
	const owing = source.query.data?.filter(({ loan }) => loan?.totalDueCents > 0) ?? []
	const account = owing.find(({ id }) => id === chosenId) ?? owing[0]

	if (!account) {
		return (
			<Page title={t('actions.payCredit')}>
				<Loaded query={source.query}>
					{() => <EmptyState icon="check" tone="success" title={t('credit.nothingDue')} />}
				</Loaded>
			</Page>
		)
	}

	const options = owing.map(each => ({
		value: each.id,
		label: accountParty(each).name,
		detail: each.loan.groupName ?? each.maskedNumber,
	}))
	const loanChoice = owing.length > 1 && (
		<Choices label={t('credit.which')} options={options} value={account.id} onChange={choose} />
	)
	return <PayLoan key={account.id} source={source} account={account} loanChoice={loanChoice} />
}
