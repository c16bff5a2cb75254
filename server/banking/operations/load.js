import { sql } from 'kysely'
import { columnList, prepared } from '../../platform/db/prepared.js'
import { paymentsSince } from '../catalog/bills.js'

const byId = (rows, key = 'id') => new Map(rows.map(row => [row[key], row]))

const rowsById = async (db, table, ids, key = 'id') => {
	const wanted = ids.filter(Boolean)
	if (!wanted.length) return new Map()
	return byId(
		(await sql`select * from ${sql.table(table)} where ${sql.ref(key)} = any(${wanted})`.execute(db)).rows,
		key,
	)
}

// prettier-ignore
const PAYEE_FIELDS = ['id', 'revision', 'kind', 'alias', 'destination', 'identity', 'bankName', 'bankCode', 'accountId', 'holderFullName', 'billerId', 'carrier']

// Equality in a form that no index serves, or the planner may read all of her rows to find one.
const IS_HERS = 'customer_id is not distinct from r.customer_id'

const readKeysAndPayees = prepared(`
	select
		(select id from operations where idempotency_key = r.key and ${IS_HERS}) as "operationId",
		(select json_build_object('fingerprint', fingerprint, 'refusal', refusal)
			from closed_keys k where (k.customer_id, k.idempotency_key) = (r.customer_id, r.key)) as closed,
		(select row_to_json(payee) from (
			select ${columnList(PAYEE_FIELDS)} from named_payees where id = r.payee_id and ${IS_HERS}
		) payee) as payee
	from unnest($1::uuid[], $2::uuid[], $3::uuid[]) with ordinality as r(customer_id, key, payee_id, position)
	order by position`)

/** For each request: the operation or refusal that its key ended in, and its payee. */
export const loadKeysAndPayees = async (db, requests) => {
	const rows = await readKeysAndPayees(
		db,
		requests.map(({ customer }) => customer.id),
		requests.map(({ payment }) => payment.idempotencyKey ?? null),
		requests.map(({ payment }) => payment.payeeId ?? null),
	)
	const operationIds = rows.map(row => row.operationId)
	const operations = await rowsById(db, 'operations', operationIds)
	return rows.map(({ operationId, closed, payee }) => {
		const operation = operations.get(operationId)
		return { payee, ending: operation ? { fingerprint: operation.fingerprint, operation } : closed }
	})
}

/**
 * Locks and reads all that these requests' decisions need, in a few queries however many there
 * are. Each request is `{customer, payment, quote?}` with the customer already locked. The records
 * are shared between the results, so what one decision changes, the next one sees.
 */
export const loadRequests = async (books, requests) => {
	const { db } = books
	const known = await loadKeysAndPayees(db, requests)
	const inPayments = field => requests.map(({ payment }) => payment[field]).filter(Boolean)
	const inPayees = field => known.map(({ payee }) => payee?.[field]).filter(Boolean)

	const loanIds = inPayments('loanAccountId')
	const accountIds = [...inPayments('sourceAccountId'), ...inPayees('accountId'), ...loanIds]
	const accounts = byId(await books.lockAccounts(accountIds))
	const schedules = await books.readSchedules(loanIds)
	const pockets = byId(await books.readPockets(inPayments('pocketId')))
	const billers = await rowsById(db, 'billers', [...inPayments('billerId'), ...inPayees('billerId')])
	const carriers = await rowsById(db, 'carriers', [...inPayments('carrier'), ...inPayees('carrier')])
	const loans = await rowsById(db, 'loans', loanIds, 'accountId')
	const billPayments = await paymentsSince(db, requests.map(({ quote }) => quote).filter(Boolean))

	return requests.map(({ customer, payment, quote }, at) => {
		const { payee, ending } = known[at]
		const own = record => (record?.customerId === customer.id ? record : undefined)
		return {
			customer,
			payment,
			quote,
			ending,
			payee,
			source: own(accounts.get(payment.sourceAccountId)),
			payeeAccount: accounts.get(payee?.accountId),
			loanAccount: own(accounts.get(payment.loanAccountId)),
			loan: loans.get(payment.loanAccountId),
			billPayments,
			installments: schedules[payment.loanAccountId],
			pocket: own(pockets.get(payment.pocketId)),
			biller: billers.get(payee?.billerId ?? payment.billerId),
			carrier: carriers.get(payment.carrier ?? payee?.carrier),
		}
	})
}
