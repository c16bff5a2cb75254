import { addDays, startOfBankDate } from '../../../rules/calendar.js'
import { availableCents, dailyLeftCents, spendingProblem } from '../../../rules/limits.js'
import { formatPesos } from '../../../rules/money.js'
import { NETWORK_TYPES } from '../../../rules/operationTypes.js'
import { PROBLEMS } from '../../../rules/problems.js'
import { found, operationUnavailable, Refusal, ruleRefusal } from '../../platform/refusal.js'
import { payingAccount } from '../accounts/open.js'
import { PLANS } from './plans.js'

/** Judges a loaded request without changing anything. Returns what would happen, or throws the refusal. */
export const planOperation = ({ config, network }, today, request) => {
	const { payment, customer, payee } = request
	const source = payingAccount(found(request.source, 'sourceAccountId'), 'sourceAccountId')
	// She may have edited the payee while this request was on its way, or before retrying it.
	if (payee && payment.payeeRevision !== undefined && payment.payeeRevision !== payee.revision) {
		throw new Refusal(422, 'payee_changed', "This payee's number or bank has changed", { field: 'payeeId' })
	}
	const plan = {
		type: payment.type,
		amountCents: payment.amountCents,
		fundsCents: availableCents(source),
		...PLANS[payment.type](request, { config, today }),
	}
	if (NETWORK_TYPES.includes(plan.type) && !network.types.includes(plan.type)) {
		throw operationUnavailable()
	}

	const leftCents = plan.outsideLimit ? undefined : dailyLeftCents(customer, today)
	const problem = spendingProblem({ amountCents: plan.amountCents, fundsCents: plan.fundsCents, leftCents })
	if (problem === 'daily_limit') {
		const advice = leftCents
			? `You can still send ${formatPesos(leftCents)} today`
			: 'It starts again at midnight, Mexico City time'
		const resetsAt = startOfBankDate(addDays(today, 1)).toISOString()
		throw new Refusal(422, problem, `${PROBLEMS[problem]}. ${advice}`, {
			field: 'amountCents',
			leftCents,
			resetsAt,
		})
	}
	if (problem) throw ruleRefusal(problem, 'amountCents', { availableCents: plan.fundsCents })
	return plan
}
