import { READS, schedulesById } from '../../ledger/rows.js'

/** The installments of some loans, oldest first, by loan account id. */
export const schedulesOf = async (db, loanAccountIds) => schedulesById(await READS.loans(db, loanAccountIds))
