import { allocatePayment, paidInterestCents } from '../../../rules/loans.js'
import { BANK_ACCOUNTS } from '../../ledger/books.js'

/**
 * Pays a locked loan from an account, hers or the bank's, and spreads the money over its installments.
 * The app's payments and the core system's all come here. Returns the movement's id.
 */
export const repayLoan = (books, { from, loanAccount, installments }, amountCents, entry) => {
	const id = books.post(from, loanAccount, amountCents, entry)
	for (const { installment, cents, interestCents } of allocatePayment(installments, amountCents)) {
		books.payInstallment(installment, cents)
		if (interestCents) books.post(loanAccount, BANK_ACCOUNTS.interest, interestCents, { kind: 'interest' })
	}
	return id
}

/**
 * Takes a repayment back off a locked loan's installments, newest first. That leaves them as if it
 * had never been made, whichever of her repayments it was.
 */
export const unpayInstallments = (books, { loanAccount, installments }, amountCents) => {
	let leftCents = amountCents
	let interestCents = 0
	for (const installment of installments.toReversed()) {
		const cents = Math.min(leftCents, installment.paidCents - installment.openingPaidCents)
		if (!cents) continue
		interestCents += paidInterestCents(installment)
		books.payInstallment(installment, -cents)
		interestCents -= paidInterestCents(installment)
		leftCents -= cents
	}
	if (leftCents) throw new Error(`Loan ${loanAccount.id} was never repaid this much`)
	if (interestCents)
		books.post(BANK_ACCOUNTS.interest, loanAccount, interestCents, { kind: 'interest_refund' })
}
