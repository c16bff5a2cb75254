import { CompiledQuery } from 'kysely'
import { columnList, prepared } from '../platform/db/prepared.js'

// prettier-ignore
const PAYER_FIELDS = [
	'id', 'name', 'failedPinCount', 'lockedUntil', 'tokenHash', 'tokenPinCheck', 'outgoingDate', 'outgoingCents',
]

// prettier-ignore
const ACCOUNT_FIELDS = [
	'id', 'customerId', 'type', 'productName', 'accountNumber', 'status', 'balanceCents', 'pocketedCents', 'heldCents',
]

const BY_ID = 'id = any($1)'
const BY_TOKEN = 'token_hash = any($1) and token_expires_at > $2'

const locking = (columns, table, condition) =>
	`select ${columns} from ${table} where ${condition} order by id for no key update`

const someFields = (fields, table, condition) => prepared(locking(columnList(fields), table, condition))

const wholeRows =
	(table, condition) =>
	async (db, ...values) =>
		(await db.executeQuery(CompiledQuery.raw(locking('*', table, condition), values))).rows

/** Each is `(db, ...values) → rows`, locked in id order. The two that every payment takes read only what it needs. */
export const LOCKS = {
	customers: wholeRows('customers', BY_ID),
	signedIn: wholeRows('customers', BY_TOKEN),
	payers: someFields(PAYER_FIELDS, 'customers', BY_TOKEN),
	accounts: someFields(ACCOUNT_FIELDS, 'accounts', BY_ID),
}

const reading = statement => async (db, ids) =>
	(await db.executeQuery(CompiledQuery.raw(statement, [ids]))).rows

/** Each is `(db, ids) → rows`, for what an account's lock covers. */
export const CONTENTS = {
	pockets: reading('select * from pockets where id = any($1)'),
	installments: reading('select * from installments where loan_account_id = any($1) order by number'),
}
