import { z } from 'zod'
import { textParser } from '../../../rules/text.js'
import { id } from '../../platform/identifiers.js'
import { amount, cents, date, text, typed } from '../http/fields.js'

const kind = z.enum(['group', 'individual'])

export const LoanPosition = z.object({
	kind,
	groupName: text.nullable(),
	outstandingCents: cents.describe('Principal outstanding'),
	arrearsCents: cents,
	nextDueCents: cents.describe('What is left of the current installment'),
	nextDueDate: date.nullable(),
	totalDueCents: cents,
})

export const Loan = LoanPosition.extend({
	accountId: id,
	periodNumber: z.int().describe('The number of the installment whose period today falls in'),
	installments: z.array(
		z.object({
			id,
			loanAccountId: id,
			number: z.int(),
			dueDate: date,
			amountCents: cents,
			paidCents: cents,
			status: z.enum(['pending', 'paid', 'late']),
		}),
	),
	group: z.object({ memberCount: z.int(), paidCount: z.int(), paidCents: cents, dueCents: cents }).nullable(),
})

const NewInstallment = z
	.strictObject({
		dueDate: date,
		amountCents: amount,
		interestCents: cents.min(0).default(0),
		paidCents: cents.min(0).default(0),
	})
	.refine(
		({ amountCents, interestCents, paidCents }) => Math.max(interestCents, paidCents) <= amountCents,
		'Neither interest nor the paid part can be more than the installment',
	)

/** What `openLoan` takes. */
export const NewLoan = z
	.object({
		kind,
		productName: typed(textParser(60)).optional(),
		groupName: typed(textParser(60)).optional(),
		groupId: typed(textParser(60)).optional(),
		installments: z.array(NewInstallment).min(1).max(520),
	})
	.refine(loan => loan.kind !== 'group' || loan.groupName, {
		message: 'A group loan needs its name',
		path: ['groupName'],
	})
