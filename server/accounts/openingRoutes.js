import { z } from 'zod'
import { heldOffer, SAVINGS_OFFER } from '../../rules/savingsOffer.js'
import { createAsCustomer } from '../auth/writeAsCustomer.js'
import { findById } from '../db/findById.js'
import { createdOrRepeated, id, pin, sendCreated, typedText } from '../http/fields.js'
import { Refusal } from '../http/refusal.js'
import { accountView } from './list.js'
import { accountsOf, openAccount } from './open.js'
import { Account } from './schemas.js'

const Opening = z.object({
	idempotencyKey: id.optional(),
	acceptTerms: z.literal(true, 'Accept the terms to open the account'),
	termsVersion: typedText.default(SAVINGS_OFFER.termsVersion).describe('The terms that she was shown'),
	pin,
})

const describeOpening = async (bank, books, customer, { termsVersion }) => {
	if (termsVersion !== SAVINGS_OFFER.termsVersion)
		throw new Refusal(409, 'terms_changed', 'The terms have changed. Update the app to read them')
	if (heldOffer(await accountsOf(books.db, customer)))
		throw new Refusal(409, 'duplicate_account', 'You already have this account')
	const { productName } = SAVINGS_OFFER
	const account = await openAccount(bank, books, customer, { type: 'savings', productName })
	return { accountId: account.id, termsVersion }
}

export const openingRoutes = async (app, { bank }) => {
	app.post(
		'/accounts',
		{
			schema: {
				summary: `Open the savings account ${SAVINGS_OFFER.productName}`,
				body: Opening,
				response: createdOrRepeated(Account),
			},
		},
		async (request, reply) => {
			const { record, created } = await createAsCustomer(
				bank,
				request,
				'accountOpenings',
				(books, customer) => describeOpening(bank, books, customer, request.body),
			)
			const account = await findById(bank.db, 'accounts', record.accountId)
			return sendCreated(reply, { record: accountView(account), created })
		},
	)
}
