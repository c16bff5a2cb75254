import { v7 as timeOrderedId } from 'uuid'
import { bankDate } from '../../rules/calendar.js'
import { outgoingCentsOn } from '../../rules/limits.js'
import { inTransaction } from '../db/kysely.js'
import { unlessRefused } from '../http/refusal.js'
import { LOCKS } from './locks.js'
import { writeChanges } from './tables.js'

/** The bank's own accounts. They only gain entries, and have no balance row for payments to queue on. */
export const BANK_ACCOUNTS = {
	cash: { name: 'cash' },
	foundation: { name: 'foundation' },
	interest: { name: 'interest' },
	lending: { name: 'lending' },
	settlement: { name: 'settlement' },
}

/**
 * One transaction's view of the bank, and the only code that changes a balance. Rows are locked,
 * changed in memory, so that each decision sees those before it, and written together at the end.
 *
 * Lock customers first and accounts second, one call for each: a fixed order cannot deadlock. An
 * account's lock also covers its pockets and installments.
 */
class Books {
	#changes = {}

	constructor(db, clock) {
		this.db = db
		this.clock = clock
		this.#readClock()
	}

	#readClock() {
		this.now = this.clock.now()
		this.today = bankDate(this.now)
	}

	#write(table, record) {
		;(this.#changes[table] ??= new Set()).add(record)
	}

	async #lock(lock, ...values) {
		const rows = await lock(this.db, ...values)
		// Read after any wait for the lock, so that changes to one row never go back in time.
		this.#readClock()
		return rows
	}

	lockCustomers(ids) {
		return this.#lock(LOCKS.customers, ids)
	}

	/** Locks the customers who hold these tokens. */
	lockSignedIn(tokenHashes) {
		return this.#lock(LOCKS.signedIn, tokenHashes, this.now)
	}

	/** As `lockSignedIn`, reading only what a payment needs. */
	lockPayers(tokenHashes) {
		return this.#lock(LOCKS.payers, tokenHashes, this.now)
	}

	lockAccounts(ids) {
		return this.#lock(LOCKS.accounts, ids)
	}

	/** Changes a customer's PIN counter. */
	amend(customer, changes) {
		this.#write('customers', Object.assign(customer, changes))
	}

	/** Counts money toward a day's limit, or stops counting it if negative. Past days no longer matter. */
	countOutgoing(customer, date, cents) {
		if (date < customer.outgoingDate) return
		this.amend(customer, { outgoingCents: outgoingCentsOn(customer, date) + cents, outgoingDate: date })
	}

	#adjust(account, field, cents) {
		account[field] += cents
		this.#write('accounts', account)
	}

	/**
	 * Moves money between two accounts, each a locked account or one of `BANK_ACCOUNTS`. The entry
	 * takes `kind` and optionally `debitLabel`, `creditLabel`, `concept`, `reference` and `operationId`.
	 */
	post(from, to, amountCents, entry) {
		if (from.id) this.#adjust(from, 'balanceCents', -amountCents)
		if (to.id) this.#adjust(to, 'balanceCents', amountCents)
		const id = timeOrderedId()
		this.#write('entries', {
			id,
			debitAccountId: from.id,
			creditAccountId: to.id,
			bankAccount: from.name ?? to.name,
			amountCents,
			postedAt: this.now,
			...entry,
		})
		return id
	}

	/** Sets money aside for a pending operation, or releases it if negative. */
	hold(account, cents) {
		this.#adjust(account, 'heldCents', cents)
	}

	/** Moves money into a pocket, or out of it if negative. */
	fillPocket(account, pocket, cents) {
		this.#adjust(account, 'pocketedCents', cents)
		pocket.balanceCents += cents
		this.#write('pockets', pocket)
	}

	closePocket(account, pocket) {
		this.fillPocket(account, pocket, -pocket.balanceCents)
		pocket.status = 'closed'
	}

	payInstallment(installment, cents) {
		installment.paidCents += cents
		this.#write('installments', installment)
	}

	addOperation(operation) {
		this.#write('operations', operation)
	}

	/** Ends a key in a refusal, which every later copy of the request gets too. */
	closeKey(customer, idempotencyKey, { fingerprint, refusal }) {
		this.#write('closedKeys', {
			customerId: customer.id,
			idempotencyKey,
			fingerprint,
			refusal,
			closedAt: this.now,
		})
	}

	flush() {
		return writeChanges(this.db, this.#changes)
	}
}

/**
 * Runs `work(books)` in a transaction and writes its changes. A refusal that `work` throws undoes
 * them. One that it returns is thrown after the commit, which is how a wrong PIN stays counted.
 */
export const withBooks = async (bank, work) =>
	unlessRefused(
		await inTransaction(bank.db, async db => {
			const books = new Books(db, bank.clock)
			const outcome = await work(books)
			await books.flush()
			return outcome
		}),
	)
