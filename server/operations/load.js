import { sql } from 'kysely'
import keyBy from 'lodash/keyBy.js'
import { schedulesOf } from '../loans/schedules.js'

const rowsById = async (db, table, ids) => {
	const wanted = ids.filter(Boolean)
	if (!wanted.length) return {}
	const { rows } = await sql`select * from ${sql.table(table)} where id = any(${wanted})`.execute(db)
	return keyBy(rows, 'id')
}

/** For each request: the operation or refusal that its key ended in, and its payee. */
export const loadKeysAndPayees = async (db, requests) => {
	const { rows } = await sql`
		select
			(select id from operations o where (o.customer_id, o.idempotency_key) = (r.customer_id, r.key)) as operation_id,
			(select json_build_object('fingerprint', fingerprint, 'refusal', refusal)
				from closed_keys k where (k.customer_id, k.idempotency_key) = (r.customer_id, r.key)) as closed,
			(select json_build_object('id', id, 'kind', kind, 'alias', alias, 'destination', destination,
					'bankName', bank_name, 'accountId', account_id, 'holderName', holder_name,
					'billerId', biller_id, 'carrier', carrier)
				from payees p where (p.id, p.customer_id) = (r.payee_id, r.customer_id)) as payee
		from unnest(
			${requests.map(({ customer }) => customer.id)}::uuid[],
			${requests.map(({ payment }) => payment.idempotencyKey ?? null)}::uuid[],
			${requests.map(({ payment }) => payment.payeeId ?? null)}::uuid[]
		) with ordinality as r(customer_id, key, payee_id, position)
		order by position`.execute(db)

	const operations = await rowsById(
		db,
		'operations',
		rows.map(row => row.operationId),
	)
	return rows.map(({ operationId, closed, payee }) => {
		const operation = operations[operationId]
		return { payee, ending: operation ? { fingerprint: operation.fingerprint, operation } : closed }
	})
}

/**
 * Locks and reads all that these requests' decisions need, in a few queries however many there
 * are. Each request is `{customer, payment}` with the customer already locked. The records are
 * shared between the results, so what one decision changes, the next one sees.
 */
export const loadRequests = async (books, requests) => {
	const { db } = books
	const known = await loadKeysAndPayees(db, requests)
	const all = pick =>
		requests.flatMap(({ payment }, at) => pick(payment, known[at].payee) ?? []).filter(Boolean)

	const accountIds = all((payment, payee) => [
		payment.sourceAccountId,
		payment.loanAccountId,
		payee?.accountId,
	])
	const accounts = keyBy(await books.lockAccounts(accountIds), 'id')
	const schedules = await schedulesOf(
		db,
		all(payment => payment.loanAccountId),
	)
	const pockets = await rowsById(
		db,
		'pockets',
		all(payment => payment.pocketId),
	)
	const billers = new Map(
		Object.entries(
			await rowsById(
				db,
				'billers',
				all((payment, payee) => [payment.billerId, payee?.billerId]),
			),
		),
	)
	const carriers = new Map(
		Object.entries(
			await rowsById(
				db,
				'carriers',
				all((payment, payee) => [payment.carrier, payee?.carrier]),
			),
		),
	)

	return requests.map((request, at) => {
		const { payment, customer } = request
		const { payee, ending } = known[at]
		const own = record => (record?.customerId === customer.id ? record : undefined)
		return {
			...request,
			ending,
			payee,
			source: own(accounts[payment.sourceAccountId]),
			payeeAccount: accounts[payee?.accountId],
			loanAccount: own(accounts[payment.loanAccountId]),
			installments: schedules[payment.loanAccountId],
			pocket: own(pockets[payment.pocketId]),
			biller: billers.get(payee?.billerId ?? payment.billerId),
			carrier: carriers.get(payment.carrier ?? payee?.carrier),
		}
	})
}
