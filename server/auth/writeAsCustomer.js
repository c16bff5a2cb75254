import { unauthorized } from '../http/refusal.js'
import { withBooks } from '../ledger/books.js'
import { accessRefusal, offeredPin } from './pinCheck.js'
import { digest } from './secrets.js'

/**
 * Runs `work(books, customer)` for a signed-in request, under her row lock, so that her writes
 * happen one at a time. It is refused while she is locked out, and a `pin` in the body is checked.
 * `pinOf(customer)` can name another PIN to check.
 */
export const writeAsCustomer = (bank, request, work, pinOf = () => request.body?.pin) =>
	withBooks(bank, async books => {
		const [customer] = await books.lockSignedIn([digest(request.token)])
		if (!customer) throw unauthorized()
		const offered = offeredPin(bank.config, request.token, pinOf(customer))
		return accessRefusal(books, customer, offered) ?? work(books, customer)
	})

/**
 * `writeAsCustomer` for a call that adds a row to `table`. A repeat of its `idempotencyKey` returns
 * that row and creates nothing. Otherwise `describe(books, customer)` gives the row's own columns.
 */
export const createAsCustomer = (bank, request, table, describe) =>
	writeAsCustomer(bank, request, async (books, customer) => {
		const { idempotencyKey } = request.body
		const earlier =
			idempotencyKey &&
			(await books.db
				.selectFrom(table)
				.selectAll()
				.where('customerId', '=', customer.id)
				.where('idempotencyKey', '=', idempotencyKey)
				.executeTakeFirst())
		if (earlier) return { record: earlier, created: false }

		const columns = await describe(books, customer)
		if (columns instanceof Error) return columns
		const record = await books.db
			.insertInto(table)
			.values({
				id: crypto.randomUUID(),
				customerId: customer.id,
				idempotencyKey,
				createdAt: books.now,
				...columns,
			})
			.returningAll()
			.executeTakeFirstOrThrow()
		return { record, created: true }
	})
