import { details } from '../../app/payments/labels'
import { useText } from '../strings'
import { formatWhen } from '../ui/format'

/** Who did what, and when. */
export const Events = ({ events }) => {
	const t = useText()
	return (
		<ol className="events">
			{events.map(({ action, advisorName, at }, position) => (
				<li key={position}>
					<span>{details(t(`events.${action}`), advisorName)}</span>
					<small>{formatWhen(at)}</small>
				</li>
			))}
		</ol>
	)
}
