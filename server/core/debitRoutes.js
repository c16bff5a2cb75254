import { z } from 'zod'
import { findById } from '../db/findById.js'
import { presentCharge } from '../debits/charges.js'
import { Charge, DirectDebit } from '../debits/schemas.js'
import { amount, id, idParams } from '../http/fields.js'
import { declareCreation, declareList } from './declare.js'
import { keyed } from './schemas.js'

export const debitRoutes = async (app, { bank }) => {
	declareList(app, bank, '/direct-debits', {
		summary: 'Direct debits, newest first',
		table: 'directDebits',
		filters: z.object({ customerId: id, status: DirectDebit.shape.status }),
		record: DirectDebit.extend({ userId: id }),
		view: debit => ({ ...debit, userId: debit.customerId }),
	})

	declareCreation(app, bank, '/direct-debits/:id/charges', {
		summary: "Present a creditor's charge. It is completed or rejected, and either is final for its key",
		params: idParams,
		body: keyed({ amountCents: amount }),
		record: Charge,
		create: (books, { params, body }) => presentCharge(books, params.id, body.amountCents),
		read: id => findById(bank.db, 'directDebitCharges', id),
	})
}
