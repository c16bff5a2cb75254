import { foldText } from './text.js'

/** The promise: an advisor calls within this many minutes of the request reaching the bank. */
export const CALLBACK_MINUTES = 30

/** The desk flags a callback that has waited this many minutes. */
export const URGENT_MINUTES = 20

export const DELETION_DAYS = 20

export const HELP_TOPICS = ['payment', 'loan', 'access', 'other']

const KEYWORD_LANGUAGES = new Map([
	['ayuda', 'es'],
	['help', 'en'],
])

/** The language of a text whose first word is a help keyword. Undefined for any other text. */
export const keywordLanguage = text =>
	KEYWORD_LANGUAGES.get(/[\p{L}\p{N}]+/u.exec(foldText(text.normalize('NFKC')))?.[0])

/** Whether a request is still open past its due time. The due time itself never moves. */
export const isLate = ({ status, dueBy }, now) => status === 'open' && +now > +new Date(dueBy)

/** Where a callback stands: `waiting`, `tried` or `late` while open, then `contacted`, `cancelled` or `closed`. */
export const callbackStage = (request, now) => {
	if (request.status !== 'open') return request.cancelled ? 'cancelled' : request.status
	if (isLate(request, now)) return 'late'
	return request.lastTriedAt ? 'tried' : 'waiting'
}
