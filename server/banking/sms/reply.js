import { bankDate, startOfBankDate } from '../../../rules/calendar.js'
import { isLate } from '../../../rules/help.js'

// No reply starts with a help keyword, so one that is echoed back opens nothing.
const REPLIES = {
	es: {
		onTime: (reference, time) =>
			`Folio ${reference}. Te llamaremos antes de las ${time} (hora del centro). Nunca te pediremos tu NIP ni un codigo.`,
		late: (reference, time) =>
			`Folio ${reference}. Debimos llamarte antes de las ${time}; perdon, sigue pendiente. Nunca te pediremos tu NIP ni un codigo.`,
	},
	en: {
		onTime: (reference, time) =>
			`Ref ${reference}. We will call you by ${time} (Mexico City time). We never ask for your PIN or a code.`,
		late: (reference, time) =>
			`Ref ${reference}. We owed you a call by ${time}; sorry, it is still open. We never ask for your PIN or a code.`,
	},
}

// With the longest reply, this much of the bank's name still fits the 160 characters of one segment.
const NAME_LENGTH = 30

const bankTimeOfDay = instant =>
	new Date(instant - startOfBankDate(bankDate(instant))).toISOString().slice(11, 16)

/** The answer to a help text: the request's reference and due time, in the keyword's language. */
export const replyFor = (request, { bankName, language, now }) => {
	const write = REPLIES[language][isLate(request, now) ? 'late' : 'onTime']
	return `${bankName.slice(0, NAME_LENGTH)}: ${write(request.reference, bankTimeOfDay(request.dueBy))}`
}
