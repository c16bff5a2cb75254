import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { parseISO } from 'date-fns/parseISO'
import { bankClock, bankDate, isCalendarDate, isOnBankTime } from '../../rules/calendar'
import { i18n } from '.'

const write = (pattern, date) =>
	format(date, i18n.t(`dates.${pattern}`), { locale: i18n.language === 'es' ? es : enUS })

// parseISO reads these as local times, so the phone's zone changes nothing. The time stands on a day
// when no zone moves its clocks.
const bankDay = value => parseISO(isCalendarDate(value) ? value : bankDate(value))
const bankTime = instant => write('time', parseISO(`2001-01-15T${bankClock(instant)}`))

const marked = (text, instant) => (isOnBankTime(instant) ? text : i18n.t('dates.bankZone', { text }))

/** A calendar date, or the bank's date at an instant: `8 ene 2027` */
export const formatDate = value => write('date', bankDay(value))

/** As `formatDate`: `viernes 8 de enero` */
export const formatWeekday = value => write('weekday', bankDay(value))

/** The bank's time: `10:42`, or `10:42 (hora del centro)` on a phone in another zone. */
export const formatTime = instant => marked(bankTime(instant), instant)

/** The bank's date and time, marked as `formatTime` marks it: `8 ene 2027, 10:42` */
export const formatDateTime = instant => marked(`${formatDate(instant)}, ${bankTime(instant)}`, instant)

/** The time on the phone's own clock, for what she waits for: `10:42` */
export const formatLocalTime = instant => write('time', new Date(instant))
