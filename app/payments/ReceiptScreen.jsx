import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { FEE_CENTS } from '../../rules/money'
import { accountsQuery } from '../api/accounts'
import { operationQuery } from '../api/operations'
import { amendRecentPayment } from '../api/recentPayments'
import { Loaded, Page } from '../shell'
import { Button } from '../ui'
import { accountParty, productName, recipientOf } from './labels'
import { PaymentHelpButton } from './PaymentHelpButton'
import { Receipt } from './Receipt'
import { ReceiptActions } from './ReceiptActions'

const between = (account, other, incoming) => {
	const own = account && accountParty(account)
	return incoming ? { from: other, to: own } : { from: own, to: other }
}

const fromOperation = (operation, account) => ({
	...operation,
	...between(account, recipientOf(operation), operation.direction === 'out'),
})

const fromMovement = ({ kind, amountCents, counterparty, postedAt, concept, reference }, account) => ({
	type: kind,
	status: 'completed',
	amountCents: Math.abs(amountCents),
	feeCents: FEE_CENTS,
	createdAt: postedAt,
	concept,
	reference,
	...between(account, counterparty && { name: productName(counterparty) }, amountCents > 0),
})

/**
 * The receipt of an `operationId`, which it follows to its end, or of a `movement` that has no
 * operation of hers. The `operation` or `movement` that she tapped stands in until the bank answers.
 */
export const ReceiptScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { operationId, movement } = route.params
	const view = useRef()
	const query = useQuery({
		...operationQuery(operationId),
		enabled: Boolean(operationId),
		// Opened from a list, it may have been returned since she last saw it.
		refetchOnMount: movement || route.params.operation ? 'always' : true,
	})
	const operation = query.data ?? route.params.operation
	const seenStatus = operation?.status
	useEffect(
		() => void (seenStatus && amendRecentPayment(operationId, { seenStatus })),
		[operationId, seenStatus],
	)
	const accountId = operation?.sourceAccountId ?? movement?.accountId
	const account = useQuery(accountsQuery).data?.find(({ id }) => id === accountId)

	// The movement of an interbank transfer cannot tell whether it was returned since.
	const movementSuffices = movement && movement.kind !== 'transfer_interbank'
	const receipt = operation
		? fromOperation(operation, account)
		: movementSuffices && fromMovement(movement, account)

	return (
		<Page
			title={t('receipt.title')}
			query={query}
			onBack={undefined}
			action={<Button kind="plain" label={t('common.done')} onPress={navigation.goBack} />}
			footer={receipt && <ReceiptActions view={view} reference={receipt.reference} />}
		>
			{receipt ? <Receipt ref={view} receipt={receipt} /> : <Loaded query={query} />}
			<PaymentHelpButton operationId={operationId ?? undefined} />
		</Page>
	)
}
