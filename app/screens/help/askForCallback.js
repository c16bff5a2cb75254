import { requestCallback } from '../../api/support'
import { withTimeout } from '../../api/withTimeout'
import { config } from '../../config'
import { canText, draftText } from '../../device/phoneApps'
import { newKey } from '../../device/random'

const HELP_TEXT = [config.smsShortCode, config.helpKeyword]

/** Never rejects. The call carries on after she stops waiting, and a late answer still reaches her screen. */
const register = (channel, about) => {
	const idempotencyKey = newKey()
	return requestCallback({ channel, idempotencyKey, ...about }).then(
		request => (request.idempotencyKey === idempotencyKey ? 'opened' : 'joined'),
		error => (error.unanswered ? 'unconfirmed' : 'notMade'),
	)
}

/**
 * One tap on "Request callback", with or without data and with or without SMS. It resolves to all that
 * the phone knows:
 *
 * - `opened`: the bank holds a new request, whatever becomes of the text
 * - `joined`: one was open already, and no text is drafted
 * - `drafted`: only the SMS app opened, and nobody knows whether she pressed Send
 * - `unconfirmed`: the bank did not answer and there is no SMS, so it may or may not hold one
 * - `notMade`: nothing reached the bank, and nothing is queued
 *
 * `reachable` is whether she has a token and data. `inAppOnly` is for when her text did not arrive.
 */
export const askForCallback = async ({ reachable, knownOpen, inAppOnly, about }) => {
	if (knownOpen && !reachable) return 'joined'
	const bySms = !inAppOnly && (await canText(...HELP_TEXT))
	const registering = reachable ? register(bySms ? 'sms' : 'app', about) : Promise.resolve('notMade')
	if (!bySms) return registering

	const outcome = await withTimeout(registering)
	if (outcome === 'joined' || (knownOpen && outcome !== 'opened')) return 'joined'
	const drafted = await draftText(...HELP_TEXT)
	return drafted && outcome !== 'opened' ? 'drafted' : registering
}
