import { DatabaseAway, DatabaseBusy } from '../../platform/db/outages.js'
import { bankBusy, Refusal } from '../../platform/refusal.js'
import { answerError } from './errors.js'

// Not `busy`, which says that nothing was done: a commit may have been made, and its answer lost.
const away = () => new Refusal(503, 'server_error', 'The bank cannot be reached. Try again in a moment')

/** As `answerError`, but the database's trouble is a 503, since the same request may work in a moment. */
export const answerErrorOrOutage = (error, request, reply) => {
	if (!(error instanceof DatabaseBusy || error instanceof DatabaseAway))
		return answerError(error, request, reply)
	request.log.error({ err: error, req: request }, 'request failed')
	return answerError(error instanceof DatabaseBusy ? bankBusy() : away(), request, reply)
}
