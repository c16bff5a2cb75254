import { create } from 'zustand'
import { bankNow } from '../api/session'
import { formatSeconds } from './format'

// One timer for all, so that they tick together.
const useTick = create(() => 0)
setInterval(() => useTick.setState(tick => tick + 1, true), 1000)

/** The time left until an instant by the bank's clock, and past it the time since, after a plus sign. */
export const Countdown = ({ until }) => {
	useTick()
	const seconds = Math.round((Date.parse(until) - bankNow()) / 1000)
	return (
		<time className="countdown" role="timer" dateTime={until}>
			{`${seconds < 0 ? '+' : ''}${formatSeconds(Math.abs(seconds))}`}
		</time>
	)
}
