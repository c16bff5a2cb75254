import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { parseISO } from 'date-fns/parseISO'
import { i18n } from '.'

// parseISO reads a calendar date as local midnight, so a due date is the same day in every time zone.
const formatter = pattern => value =>
	format(typeof value === 'string' ? parseISO(value) : value, i18n.t(`dates.${pattern}`), {
		locale: i18n.language === 'es' ? es : enUS,
	})

/** `8 ene 2027` */
export const formatDate = formatter('date')

/** `viernes 8 de enero` */
export const formatWeekday = formatter('weekday')

/** `10:42` */
export const formatTime = formatter('time')

/** `8 ene 2027, 10:42` */
export const formatDateTime = formatter('dateTime')
