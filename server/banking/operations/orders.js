import { toAscii } from '../../../rules/text.js'

/** An operation as its network is told of it. */
export const orderFor = operation => ({
	id: operation.id,
	type: operation.type,
	sourceAccountId: operation.sourceAccountId,
	amountCents: operation.amountCents,
	reference: operation.reference,
	...operation.details,
	...(operation.type === 'transfer_interbank' && {
		trackingKey: operation.trackingKey,
		destination: operation.destination,
		bankName: operation.recipient.bankName,
		beneficiaryName: toAscii(operation.recipient.name),
		concept: toAscii(operation.concept ?? '').slice(0, 40),
	}),
})
