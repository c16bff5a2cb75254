import { skipToken } from '@tanstack/react-query'
import isEqual from 'lodash/isEqual'
import omit from 'lodash/omit'
import { MINUTE_MS } from '../../rules/calendar'
import { REPEAT_WARNING_MINUTES } from '../../rules/limits'
import { fields, keepOnPhone, queryClient } from './cache'
import { bankNow } from './client'

const MOST_KEPT = 20

/** What the phone keeps of an operation. Where she was is left out. */
// prettier-ignore
export const keptOperation = fields(
	'id', 'type', 'sourceAccountId', 'payeeId', 'recipient', 'amountCents', 'feeCents', 'concept',
	'reference', 'trackingKey', 'status', 'reason', 'createdAt', 'settledAt', 'loanAccountId', 'split',
	'billerId', 'phone', 'carrier', 'pocketId', 'direction',
)

keepOnPhone(['recentPayments'], recent =>
	recent.map(({ payment, operation, seenStatus }) => ({
		payment,
		operation: keptOperation(operation),
		seenStatus,
	})),
)

/** What this phone has paid lately, newest first: `{payment, operation, seenStatus}`. It needs no data. */
export const recentPaymentsQuery = { queryKey: ['recentPayments'], queryFn: skipToken }

const isYoung = ({ operation }) =>
	bankNow() - Date.parse(operation.createdAt) < REPEAT_WARNING_MINUTES * MINUTE_MS

/** Whether a payment is still pending, or has failed without her seeing so. */
export const needsAttention = ({ operation: { status }, seenStatus }) =>
	status === 'pending' || (status !== 'completed' && status !== seenStatus)

const change = edit =>
	queryClient.setQueryData(recentPaymentsQuery.queryKey, (recent = []) =>
		edit(recent)
			.filter(entry => isYoung(entry) || needsAttention(entry))
			.slice(0, MOST_KEPT),
	)

export const addRecentPayment = (payment, operation) =>
	change(recent => [{ payment, operation }, ...recent.filter(entry => entry.operation.id !== operation.id)])

/** Changes what is known of an operation, if it is one of these. */
export const amendRecentPayment = (id, changes) =>
	change(recent => recent.map(entry => (entry.operation.id === id ? { ...entry, ...changes } : entry)))

const amountAndRecipient = payment => omit(payment, 'sourceAccountId', 'concept')

/** When this phone last paid the same amount to the same recipient, if that is recent enough to warn of. */
export const lastRepeatOf = (payment, recent = []) =>
	recent.find(
		entry =>
			isYoung(entry) &&
			['pending', 'completed'].includes(entry.operation.status) &&
			isEqual(amountAndRecipient(entry.payment), amountAndRecipient(payment)),
	)?.operation.createdAt
