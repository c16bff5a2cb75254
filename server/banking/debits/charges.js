import { v7 as timeOrderedId } from 'uuid'
import { chargeRejection } from '../../../rules/directDebits.js'
import { availableCents } from '../../../rules/limits.js'
import { BANK_ACCOUNTS } from '../../ledger/books.js'
import { findById } from '../../platform/db/findById.js'
import { newestFirst, toPage } from '../../platform/db/paging.js'
import { isActiveSavings } from '../accounts/open.js'

/** Takes a creditor's charge from her account, or records why not. Returns the charge's id. */
export const presentCharge = async (books, directDebitId, amountCents) => {
	const readDebit = () => findById(books.db, 'directDebits', directDebitId)
	await books.lockCustomers([(await readDebit()).customerId])
	// Read again under her lock: she may have suspended it while this waited.
	const debit = await readDebit()
	const [account] = await books.lockAccounts([debit.accountId])

	const reason = chargeRejection(debit, {
		amountCents,
		today: books.today,
		canPay: isActiveSavings(account),
		fundsCents: availableCents(account),
	})
	const entry = { kind: 'direct_debit', debitLabel: debit.creditorName, reference: debit.reference }
	const outcome = reason
		? { status: 'rejected', reason }
		: { status: 'completed', movementId: books.post(account, BANK_ACCOUNTS.settlement, amountCents, entry) }

	const id = timeOrderedId()
	await books.db
		.insertInto('directDebitCharges')
		.values({ id, directDebitId, amountCents, ...outcome, createdAt: books.now })
		.execute()
	return id
}

/** One page of the charges presented under a direct debit, rejected ones included. */
export const listCharges = async (db, directDebitId, page) => {
	const charges = db
		.selectFrom('directDebitCharges')
		.selectAll()
		.select(({ selectFrom }) =>
			selectFrom('reversals')
				.innerJoin('entries', 'entries.id', 'reversals.reversalId')
				.select('entries.postedAt')
				.whereRef('reversals.reversedId', '=', 'directDebitCharges.movementId')
				.as('reversedAt'),
		)
		.where('directDebitId', '=', directDebitId)
	return toPage(await newestFirst(charges, 'createdAt', page).execute(), 'createdAt', page, charge => charge)
}
