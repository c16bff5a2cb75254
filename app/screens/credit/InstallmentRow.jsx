import { useTranslation } from 'react-i18next'
import { formatPesos } from '../../../rules/money'
import { formatDate } from '../../i18n/dates'
import { details } from '../../payments'
import { Row } from '../../ui'

const LOOKS = {
	paid: { icon: 'check', tone: 'success' },
	late: { icon: 'triangle-exclamation', tone: 'warning' },
	pending: { icon: 'calendar-day', tone: 'muted' },
}

export const InstallmentRow = ({ installment: { number, dueDate, amountCents, paidCents, status } }) => {
	const { t } = useTranslation()
	const left =
		status !== 'paid' && paidCents > 0 && t('credit.left', { amount: formatPesos(amountCents - paidCents) })
	return (
		<Row
			{...LOOKS[status]}
			title={formatDate(dueDate)}
			detail={details(t('credit.number', { number }), t(`credit.status.${status}`), left)}
			value={formatPesos(amountCents)}
		/>
	)
}
