import sumBy from 'lodash/sumBy.js'

// Installments are `{number, dueDate, amountCents, interestCents, paidCents}`, oldest first.

const unpaidCents = installment => installment.amountCents - installment.paidCents

/** Within an installment, interest is paid before principal. */
const paidInterestCents = ({ paidCents, interestCents }) => Math.min(paidCents, interestCents)

const unpaidPrincipalCents = installment =>
	unpaidCents(installment) - (installment.interestCents - paidInterestCents(installment))

/** An installment is late from the day after its due date. */
export const installmentStatus = (installment, today) => {
	if (unpaidCents(installment) === 0) return 'paid'
	return installment.dueDate < today ? 'late' : 'pending'
}

/** The principal that is still owed. */
export const outstandingCents = installments => sumBy(installments, unpaidPrincipalCents)

/** Where a loan stands on `today`. The current installment is the first unpaid one that is not late. */
export const loanPosition = (installments, today) => {
	const late = installments.filter(installment => installmentStatus(installment, today) === 'late')
	const current = installments.find(installment => installmentStatus(installment, today) === 'pending')
	const arrearsCents = sumBy(late, unpaidCents)
	const nextDueCents = current ? unpaidCents(current) : 0
	return {
		outstandingCents: outstandingCents(installments),
		arrearsCents,
		nextDueCents,
		nextDueDate: current?.dueDate ?? null,
		totalDueCents: arrearsCents + nextDueCents,
	}
}

/** Caps a payment at the total due, and splits it: arrears first, then the current installment. */
export const splitPayment = ({ arrearsCents, totalDueCents }, offeredCents) => {
	const amountCents = Math.min(offeredCents, totalDueCents)
	const toArrearsCents = Math.min(amountCents, arrearsCents)
	return {
		amountCents,
		toArrearsCents,
		toInstallmentCents: amountCents - toArrearsCents,
		remainingCents: totalDueCents - amountCents,
	}
}

/** Spreads a capped payment over the unpaid installments, oldest first. */
export const allocatePayment = (installments, amountCents) => {
	const shares = []
	let leftCents = amountCents
	for (const installment of installments) {
		const cents = Math.min(leftCents, unpaidCents(installment))
		if (cents === 0) continue
		const after = { ...installment, paidCents: installment.paidCents + cents }
		shares.push({
			installment,
			cents,
			interestCents: paidInterestCents(after) - paidInterestCents(installment),
		})
		leftCents -= cents
	}
	return shares
}

/** The installment of the period that `today` falls in, paid or not: the 7 of "week 7 of 16". */
export const periodInstallment = (installments, today) =>
	installments.find(installment => installment.dueDate >= today) ?? installments.at(-1)

/** Counts and totals for a group's period. A member has paid once she owes nothing up to its end. */
export const groupStatus = (schedules, today) => {
	const members = schedules.map(installments => {
		const period = periodInstallment(installments, today)
		const upToPeriod = installments.filter(installment => installment.number <= period.number)
		return { paidCents: period.paidCents, dueCents: sumBy(upToPeriod, unpaidCents) }
	})
	return {
		memberCount: members.length,
		paidCount: members.filter(member => member.dueCents === 0).length,
		paidCents: sumBy(members, 'paidCents'),
		dueCents: sumBy(members, 'dueCents'),
	}
}
