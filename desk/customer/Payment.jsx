import { i18n } from '../../app/i18n'
import { details, recipientOf, TYPE_ICONS } from '../../app/payments/labels'
import { formatPesos } from '../../rules/money'
import { useText } from '../strings'
import { formatWhen } from '../ui/format'
import { Badge, Row } from '../ui/parts'

const TONES = { completed: 'success', rejected: 'danger', refused: 'danger', cancelled: 'muted' }

// The app's own words, where they need no figures that only her phone was told.
const refusalWords = (t, code) => {
	const hers = i18n.getResource(i18n.language, 'translation', `errors.${code}`)
	const fallback =
		typeof hers === 'string' && !hers.includes('{{')
			? hers
			: t('payment.reason', { words: t('payment.refused'), code })
	return t(`payment.refusals.${code}`, { defaultValue: fallback })
}

const networkWords = code => i18n.t([`receipt.reasons.${code}`, 'receipt.reasons.other']).replace(/\.$/, '')

/** What went wrong, or what the status means for her money. Empty for a payment that went well. */
const explain = (t, { status, reason }) => {
	if (!reason || status === 'reversed') return t(`payment.meaning.${status}`, { defaultValue: '' })
	if (status === 'refused') return refusalWords(t, reason)
	return t('payment.reason', { words: networkWords(reason), code: reason })
}

/** An operation, or a payment that she attached to a request. */
export const Payment = ({ payment }) => {
	const t = useText()
	const { type, status, amountCents, incoming, recipient, reference, trackingKey, createdAt } = payment
	const party = recipient && recipientOf(payment)
	const [explanation, tone] = [explain(t, payment), TONES[status] ?? 'warning']
	return (
		<Row
			icon={TYPE_ICONS[type]}
			title={i18n.t(`types.${type}`)}
			end={
				<>
					<b>{`${incoming ? '+' : ''}${formatPesos(amountCents)}`}</b>
					<Badge tone={tone}>{t(`payment.status.${status}`)}</Badge>
				</>
			}
		>
			{party && <span>{details(party.name, recipient.detail ?? party.detail)}</span>}
			{explanation && <span className={`reason ${tone}`}>{explanation}</span>}
			<small>
				{details(
					createdAt && formatWhen(createdAt),
					reference && t('request.reference', { reference }),
					payment.concept,
					payment.reportedByPhone && t('payment.reported'),
				)}
			</small>
			{trackingKey && <small>{t('payment.trackingKey', { key: trackingKey })}</small>}
		</Row>
	)
}
