import { bankNow } from './api.js'
import { h, setText } from './dom.js'
import { formatMinutesLeft, formatDateTime, formatPesos, formatTime } from './format.js'
import { t } from './strings.js'

const OUTCOMES = {
	callback: ['contacted', 'no_answer', 'closed', 'released'],
	data_deletion: ['closed', 'released'],
}

const line = (...parts) => parts.filter(Boolean).join(' · ')

/** Brings every countdown on the page up to the bank's time. */
export const tickCountdowns = () => {
	for (const timer of document.querySelectorAll('time[role=timer]'))
		setText(timer, formatMinutesLeft(Date.parse(timer.dateTime) - bankNow()))
}

const timing = ({ kind, status, cancelled, dueBy, endedAt }) =>
	status === 'open'
		? [
				h('time.countdown', { role: 'timer', dateTime: dueBy }),
				h('small', {}, t('due', { time: (kind === 'callback' ? formatTime : formatDateTime)(dueBy) })),
			]
		: [h('b', {}, t(`done.${cancelled ? 'cancelled' : status}`)), h('small', {}, formatDateTime(endedAt))]

const badges = ({ status, flag, chasedAt, lastTriedAt }) =>
	status === 'open' && [
		flag && h(`span.badge.${flag}`, {}, t(`flag.${flag}`)),
		chasedAt && h('span.badge.late', {}, t('chased', { time: formatTime(chasedAt) })),
		lastTriedAt && h('span.badge', {}, t('tried', { time: formatTime(lastTriedAt) })),
	]

const linkedPayment = ({ type, status, amountCents, recipient, reference, trackingKey, createdAt }) =>
	h(
		'p.inset',
		{},
		t('payment', {
			type: t(`type.${type}`),
			amount: formatPesos(amountCents),
			name: recipient.name,
			status: t(`status.${status}`),
		}),
		h(
			'small',
			{},
			line(
				formatDateTime(createdAt),
				t('reference', { reference }),
				trackingKey && t('trackingKey', { key: trackingKey }),
			),
		),
	)

const history = actions =>
	h(
		'details',
		{},
		h('summary', {}, t('history')),
		actions.map(({ action, advisorName, at }) =>
			h('small', {}, line(formatDateTime(at), t(`done.${action}`), advisorName)),
		),
	)

const facts = request => {
	const { name, customerNumber, phone, phoneLabel, reference, kind, channel, topic, message, payment } =
		request
	return [
		h('div.who', {}, h('h2', {}, name ?? t('unidentified')), badges(request)),
		h('a.phone', { href: `tel:${phone}` }, phoneLabel),
		h(
			'small',
			{},
			line(
				t('reference', { reference }),
				customerNumber && t('customerNumber', { number: customerNumber }),
				t(kind === 'callback' ? `channel.${channel}` : `kind.${kind}`),
				topic && t(`topic.${topic}`),
			),
		),
		message && h('blockquote.inset', {}, message),
		payment && linkedPayment(payment),
		request.status === 'open' && (channel === 'sms' || message) && h('small.caution', {}, t('noIdentity')),
		request.actions.length > 0 && history(request.actions),
	]
}

const controls = (request, onAction) => {
	const { claim, kind, reference } = request
	const button = (action, at) => {
		const onclick = () => {
			if (action !== 'closed' || confirm(t(`confirm.${kind}`, { reference }))) onAction(request, action)
		}
		return h(at ? 'button' : 'button.primary', { onclick }, t(`do.${action}`))
	}
	if (!claim) return button('claimed')
	const time = formatTime(claim.until)
	if (!claim.isMine) return h('small', {}, t('theirs', { name: claim.advisorName, time }))
	return [h('small', {}, t(claim.lapsed ? 'mineLapsed' : 'mine', { time })), ...OUTCOMES[kind].map(button)]
}

/** One request, with what this advisor may do to it. */
export const requestCard = (request, onAction) =>
	h(
		`li.request.${request.flag ?? 'calm'}`,
		{ tabIndex: -1 },
		h('div.timing', {}, timing(request)),
		h('div.facts', {}, facts(request)),
		request.status === 'open' && h('div.controls', {}, controls(request, onAction)),
	)
