import * as dates from '../../app/i18n/dates'
import { bankDate, startOfBankDate } from '../../rules/calendar'
import { bankNow } from '../api/session'

// With no zone on it, an instant is shown as written, wherever the computer is.
const onBankClock = instant =>
	new Date(+new Date(instant) - startOfBankDate('1970-01-01')).toISOString().slice(0, -1)

export const formatDate = dates.formatDate

/** An instant in Mexico City: its time if it is today, else its date too. */
export const formatWhen = instant =>
	(bankDate(instant) === bankDate(bankNow()) ? dates.formatTime : dates.formatDateTime)(onBankClock(instant))

const twoDigits = number => String(number).padStart(2, '0')

/** Seconds as `12:05`, `3 h 20` or `19 d`. */
export const formatCountdown = seconds => {
	const [minutes, hours] = [Math.floor(seconds / 60), Math.floor(seconds / 3600)]
	if (hours >= 48) return `${Math.floor(hours / 24)} d`
	return hours ? `${hours} h ${twoDigits(minutes % 60)}` : `${minutes}:${twoDigits(seconds % 60)}`
}

/** A wait with its unit, or a dash for none. It rounds up, so that a late one never reads as in time. */
export const formatWait = seconds => {
	if (seconds === null) return '–'
	if (seconds < 60) return `${seconds} s`
	const minutes = Math.ceil(seconds / 60)
	return minutes < 60 ? `${minutes} min` : formatCountdown(minutes * 60)
}
