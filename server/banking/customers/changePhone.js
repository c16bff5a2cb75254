import { commitThenRefuse } from '../../ledger/books.js'
import { Refusal, unlessRefused } from '../../platform/refusal.js'
import { checkCode, issueCode, spendCode, wrongCode } from '../access/codes.js'
import { lockRefusal } from '../access/pinCheck.js'
import { writeAsCustomer } from '../access/writeAsCustomer.js'
import { deliverText, queueText } from '../sms/outbox.js'

const PURPOSE = 'change_phone'
const NOTICE_RETRY_MINUTES = 24 * 60
const UNIQUE_VIOLATION = '23505'

/**
 * Texts a code to the number that she wants to move to. Whether another customer has that number is
 * told only to someone who can read its texts.
 */
export const requestPhoneCode = (context, customer, phone) => {
	unlessRefused(lockRefusal(customer, context.clock.now()))
	if (phone === customer.phone)
		throw new Refusal(422, 'phone_unchanged', 'That is already your number', { field: 'phone' })
	// Limited under her id, so that she cannot text any number of strangers.
	return issueCode(context, { purpose: PURPOSE, identifier: customer.id, phone, customerId: customer.id })
}

const savePhone = (db, customer, phone) =>
	db
		.updateTable('customers')
		.set({ phone })
		.where('id', '=', customer.id)
		.returningAll()
		.executeTakeFirstOrThrow()
		.catch(error => {
			if (error.code !== UNIQUE_VIOLATION) throw error
			throw new Refusal(409, 'phone_taken', 'This number belongs to another customer', { field: 'phone' })
		})

/** Moves her to a new number, given its code and her PIN, and tells the old one. A repeat does nothing. */
export const changePhone = async (context, caller, { phone, challengeId, code }) => {
	const challenge =
		caller.customer.phone !== phone && (await checkCode(context, { purpose: PURPOSE, challengeId, code }))

	const { user, notice } = await writeAsCustomer(context, caller, async (books, customer) => {
		if (customer.phone === phone) return { user: customer }
		if (challenge.customerId !== customer.id || challenge.phone !== phone) commitThenRefuse(wrongCode())

		await spendCode(books.db, challenge)
		return {
			user: await savePhone(books.db, customer, phone),
			notice: await queueText(books.db, {
				phone: customer.phone,
				body: `Tu celular en ${context.config.bankName} cambio al que termina en ${phone.slice(-4)}. Si no fuiste tu, llama a un asesor de inmediato.`,
				now: books.now,
				minutes: NOTICE_RETRY_MINUTES,
			}),
		}
	})

	if (notice) deliverText(context, notice)
	return user
}
