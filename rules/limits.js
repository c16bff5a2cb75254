export const DAILY_LIMIT_CENTS = 50_000_00
export const AIRTIME_LIMIT_CENTS = 500_00

/** The review warns when the same amount went to the same recipient within this many minutes. */
export const REPEAT_WARNING_MINUTES = 10

/** Available balance = account balance − open pockets − pending outgoing operations. */
export const availableCents = ({ balanceCents, pocketedCents, heldCents }) =>
	balanceCents - pocketedCents - heldCents

/** What has left her savings on `today`. The count starts again each bank day. */
export const outgoingCentsOn = ({ outgoingDate, outgoingCents }, today) =>
	outgoingDate >= today ? outgoingCents : 0

/** What she may still send on `today`. */
export const dailyLeftCents = (customer, today) => DAILY_LIMIT_CENTS - outgoingCentsOn(customer, today)

/** Why an amount cannot be paid, or undefined when it can. Exactly the balance or the limit passes. */
export const spendingProblem = ({ amountCents, fundsCents, leftCents = Infinity }) => {
	if (amountCents > fundsCents) return 'insufficient_funds'
	if (amountCents > leftCents) return 'daily_limit'
}
