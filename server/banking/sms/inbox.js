import { DAY_MS, startOfBankDate } from '../../../rules/calendar.js'
import { keywordLanguage } from '../../../rules/help.js'
import { tidyText } from '../../../rules/text.js'
import { withBooks } from '../../ledger/books.js'
import { openOrJoinCallback } from '../support/callbacks.js'
import { amendRequest } from '../support/requests.js'
import { deliverText, queueText } from './outbox.js'
import { replyFor } from './reply.js'
import { lockRequester, readSender } from './senders.js'

const REPLIES_PER_DAY = 3
const REPLY_RETRY_MINUTES = 120
const MESSAGE_LENGTH = 320
const REMEMBER_DAYS = 30

// However they are spaced, six digits may be a PIN or a code, and sixteen a card.
const SECRET_LENGTHS = [6, 16]
const hideSecret = run => (SECRET_LENGTHS.includes(run.replace(/\D/g, '').length) ? '••••••' : run)

/** Her words for the desk, unless she wrote the keyword alone. */
const messageOf = text => {
	const words = tidyText(text)
		.replace(/\d+/g, hideSecret)
		.replace(/\d([ -]?\d)*/g, hideSecret)
	const isKeywordAlone = !/\p{L}\P{L}+[\p{L}\p{N}•]/u.test(words)
	return isKeywordAlone ? undefined : [...words].slice(0, MESSAGE_LENGTH).join('')
}

const isFirstDelivery = ({ db, now }, received) =>
	db
		.insertInto('incomingTexts')
		.values({ ...received, receivedAt: now })
		.onConflict(conflict => conflict.doNothing())
		.returning('sender')
		.executeTakeFirst()

const repliesToday = async ({ db, today }, sender) => {
	const { count } = await db
		.selectFrom('incomingTexts')
		.select(db.fn.countAll().as('count'))
		.where(row => row.and({ sender, replied: true }))
		.where('receivedAt', '>=', startOfBankDate(today))
		.executeTakeFirstOrThrow()
	return count
}

const queueReply = async ({ db, now }, { request, received, body }) => {
	await amendRequest(db, request, { replied: true })
	await db
		.updateTable('incomingTexts')
		.set({ replied: true })
		.where(row => row.and(received))
		.execute()
	return queueText(db, { phone: received.sender, body, now, minutes: REPLY_RETRY_MINUTES })
}

/**
 * Takes in a text to the short code. A help keyword opens a callback or joins the open one, and gets
 * one reply per request. Any other text, and one that was delivered before, does nothing.
 */
export const receiveText = async (context, { id, from, text }) => {
	const language = keywordLanguage(text)
	const sender = readSender(from)
	if (!language || !sender) return

	const reply = await withBooks(context, async books => {
		const requester = await lockRequester(books, sender)
		if (!requester)
			return void context.log.warn('too many unidentified callbacks are open: a text was dropped')
		const received = { sender: sender.phone, gatewayId: id }
		if (!(await isFirstDelivery(books, received))) return undefined

		const { record: request } = await openOrJoinCallback(books, requester, {
			channel: 'sms',
			message: messageOf(text),
		})
		if (request.replied || sender.origin !== 'mexican') return undefined
		if ((await repliesToday(books, sender.phone)) >= REPLIES_PER_DAY) return undefined
		const body = replyFor(request, { bankName: context.config.bankName, language, now: books.now })
		return queueReply(books, { request, received, body })
	})
	if (reply) deliverText(context, reply)
}

/** Forgets the texts that no gateway would still deliver again. */
export const forgetOldTexts = context =>
	context.db
		.deleteFrom('incomingTexts')
		.where('receivedAt', '<', new Date(+context.clock.now() - REMEMBER_DAYS * DAY_MS))
		.execute()
