import { useRef } from 'react'
import { details } from '../../app/payments/labels'
import { SHORTCUTS, useShortcuts } from '../shell/shortcuts'
import { useText } from '../strings'
import { Countdown } from '../ui/Countdown'
import { formatWhen } from '../ui/format'
import { Icon } from '../ui/Icon'
import { RequestBadges, requesterName, requestOrigin } from './labels'

// Dialling claims the request and marks the call's start, so it is a link only when that is allowed.
const Phone = ({ request: { phone, phoneLabel, allowed }, actions }) => {
	const t = useText()
	const link = useRef()
	useShortcuts({ dialled: () => link.current?.click() })
	const dialling = allowed.includes('dialled') && {
		ref: link,
		href: `tel:${phone}`,
		'aria-label': t('request.dial', { phone: phoneLabel }),
		'aria-keyshortcuts': SHORTCUTS.dialled,
		'data-key': SHORTCUTS.dialled,
		onClick: () => actions.take('dialled'),
	}
	return (
		<a className="button phone" {...dialling}>
			<Icon name="phone" />
			{phoneLabel}
		</a>
	)
}

/** Who asked, how, and how long is left. */
export const RequestHead = ({ request, actions }) => {
	const t = useText()
	const { reference, status, flag, createdAt, dueBy } = request
	return (
		<div className="request-head">
			<div>
				<h2>{requesterName(t, request)}</h2>
				<small>
					{details(
						t('request.reference', { reference }),
						requestOrigin(t, request),
						t('request.asked', { time: formatWhen(createdAt) }),
					)}
				</small>
				<div className="badges">
					<RequestBadges request={request} />
				</div>
			</div>
			{status === 'open' && (
				<div className={`due ${flag ?? ''}`}>
					<Countdown until={dueBy} />
					<small>{t('request.due', { time: formatWhen(dueBy) })}</small>
				</div>
			)}
			{request.phone && <Phone request={request} actions={actions} />}
		</div>
	)
}
