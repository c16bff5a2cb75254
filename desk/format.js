import { LANGUAGE, t } from './strings.js'

const DAY_SECONDS = 24 * 60 * 60

// The bank's time, as in the text that the customer received, wherever the advisor sits.
const inBankTime = options => {
	const format = new Intl.DateTimeFormat(LANGUAGE === 'es' ? 'es-MX' : 'en-US', {
		timeZone: 'America/Mexico_City',
		...options,
	})
	return instant => format.format(new Date(instant))
}
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
const PESOS = new Intl.NumberFormat('es-MX', { style: 'currency', currency: 'MXN' })

export const formatTime = inBankTime(TIME)
export const formatDateTime = inBankTime({ day: 'numeric', month: 'short', ...TIME })
export const formatPesos = cents => PESOS.format(cents / 100)

/** The time left as `12:05`, `1:12:05` or whole days. Past the due time it counts up, after a plus sign. */
export const formatMinutesLeft = leftMs => {
	const seconds = Math.floor(Math.abs(leftMs) / 1000)
	const span =
		seconds >= DAY_SECONDS
			? t('days', { count: Math.floor(seconds / DAY_SECONDS) })
			: new Date(seconds * 1000)
					.toISOString()
					.slice(11, 19)
					.replace(/^00:|^0/, '')
	return leftMs < 0 ? `+${span}` : span
}
