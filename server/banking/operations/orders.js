import { toAscii } from '../../../rules/text.js'

const TEXT_LENGTH = 40

/** The interbank network takes ASCII alone, and refuses an empty name or concept. */
const networkText = (text, otherwise) => {
	const ascii = toAscii(text ?? '')
		.slice(0, TEXT_LENGTH)
		.trimEnd()
	return /[a-z\d]/i.test(ascii) ? ascii : otherwise
}

const transferFields = ({ trackingKey, destination, recipient, concept }) => ({
	trackingKey,
	destination,
	bankCode: recipient.bankCode,
	bankName: recipient.bankName,
	beneficiaryName: networkText(recipient.name, 'Beneficiario'),
	concept: networkText(concept, 'Transferencia'),
})

/** An operation as its network is told of it. */
export const orderFor = async (operation, { db }) => {
	const payer = await db
		.selectFrom('accounts')
		.innerJoin('customers', 'customers.id', 'accounts.customerId')
		.select(['name', 'interbankKey'])
		.where('accounts.id', '=', operation.sourceAccountId)
		.executeTakeFirstOrThrow()
	return {
		id: operation.id,
		type: operation.type,
		sourceAccountId: operation.sourceAccountId,
		payerName: networkText(payer.name, 'Cliente'),
		payerInterbankKey: payer.interbankKey,
		amountCents: operation.amountCents,
		reference: operation.reference,
		...operation.details,
		...(operation.type === 'transfer_interbank' && transferFields(operation)),
	}
}
