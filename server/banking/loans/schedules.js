import { sql } from 'kysely'
import groupBy from 'lodash/groupBy.js'

/** The installments of some loans, oldest first, by loan account id. */
export const schedulesOf = async (db, loanAccountIds) => {
	if (!loanAccountIds.length) return {}
	const { rows } =
		await sql`select * from installments where loan_account_id = any(${loanAccountIds}) order by number`.execute(
			db,
		)
	return groupBy(rows, 'loanAccountId')
}
