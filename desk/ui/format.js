import { formatDateTime, formatTime } from '../../app/i18n/dates'
import { bankDate } from '../../rules/calendar'
import { bankNow } from '../api/session'

/** An instant in Mexico City: its time if it is today, else its date too. */
export const formatWhen = instant =>
	(bankDate(instant) === bankDate(bankNow()) ? formatTime : formatDateTime)(instant)

const twoDigits = number => String(number).padStart(2, '0')

/** Seconds as `12:05`, `3 h 20` or `19 d`. */
export const formatSeconds = seconds => {
	const [minutes, hours] = [Math.floor(seconds / 60), Math.floor(seconds / 3600)]
	if (hours >= 48) return `${Math.floor(hours / 24)} d`
	return hours ? `${hours} h ${twoDigits(minutes % 60)}` : `${minutes}:${twoDigits(seconds % 60)}`
}

/** A wait with its unit, or a dash for none. It rounds up, so that a late one never reads as in time. */
export const formatWait = seconds => {
	if (seconds === null) return '–'
	if (seconds < 60) return `${seconds} s`
	const minutes = Math.ceil(seconds / 60)
	return minutes < 60 ? `${minutes} min` : formatSeconds(minutes * 60)
}
