import { formatPesos } from '../../rules/money'
import { i18n } from '.'
import { formatTime } from './dates'

/** A problem from `rules/`, or any error, in her language: by its code, else by the API's own message. */
export const errorMessage = error => {
	const { code, status, message, details = {} } = typeof error === 'string' ? { code: error } : error
	if (!i18n.exists(`errors.${code}`)) return status ? message : i18n.t('errors.unexpected')
	return i18n.t(`errors.${code}`, {
		replace: {
			...details,
			time: details.lockedUntil && formatTime(details.lockedUntil),
			left: formatPesos(details.leftCents ?? 0),
		},
	})
}
