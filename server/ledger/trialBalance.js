import { sql } from 'kysely'
import { addDays, startOfBankDate } from '../../rules/calendar.js'
import { BANK_ACCOUNTS } from './books.js'

/** Customers' accounts by type, then the bank's own. */
export const TRIAL_ACCOUNTS = ['savings', 'credit', 'insurance', ...Object.keys(BANK_ACCOUNTS)]

/** Credits less debits of each of `TRIAL_ACCOUNTS` at the end of a bank date, from the entries alone. */
export const trialBalance = async (db, date) => {
	const { rows: flows } = await sql`
		select coalesce(debited.type, bank_account) as debit, coalesce(credited.type, bank_account) as credit,
			sum(amount_cents) as cents
		from entries
		left join accounts debited on debited.id = debit_account_id
		left join accounts credited on credited.id = credit_account_id
		where posted_at < ${startOfBankDate(addDays(date, 1))}
		group by 1, 2`.execute(db)

	const balances = Object.fromEntries(TRIAL_ACCOUNTS.map(account => [account, 0]))
	for (const { debit, credit, cents } of flows) {
		balances[debit] -= cents
		balances[credit] += cents
	}
	return Object.entries(balances).map(([account, balanceCents]) => ({ account, balanceCents }))
}
