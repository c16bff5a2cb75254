import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { bankDate } from '../../../rules/calendar'
import { parseCreditorName, parseDebitReference, parseStartDate } from '../../../rules/directDebits'
import { formatPesos, parseAmount } from '../../../rules/money'
import { billersQuery } from '../../api/catalog'
import { bankNow } from '../../api/client'
import { addDirectDebit } from '../../api/directDebits'
import { SourceField, useSource } from '../../payments'
import { ROUTES } from '../../routes'
import { Page, PinFormFooter, useLeaveGuard, usePinForm } from '../../shell'
import { AmountField, DateField, SuggestingField, TextField } from '../../ui'

const today = () => bankDate(bankNow())
const asTyped = date => date.split('-').reverse().join('-')

const FIELDS = {
	creditorName: parseCreditorName,
	reference: parseDebitReference,
	maxCents: parseAmount,
	startDate: text => parseStartDate(text, today()),
}

export const NewDirectDebitScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const source = useSource()
	const billers = useQuery(billersQuery).data ?? []
	const [startDate] = useState(() => asTyped(today()))

	const form = usePinForm({
		fields: FIELDS,
		initial: { startDate },
		send: async fields => {
			const { id } = await addDirectDebit({ ...fields, accountId: source.account.id })
			toast.success(t('debits.added'))
			navigation.replace(ROUTES.DIRECT_DEBIT, { id })
		},
	})
	useLeaveGuard(form)
	const prompt = ({ maxCents }) => t('debits.pinPrompt', { amount: formatPesos(maxCents) })

	return (
		<Page
			title={t('debits.add')}
			query={source.query}
			footer={source.account && <PinFormFooter form={form} prompt={prompt} label={t('debits.authorize')} />}
		>
			{source.account && (
				<>
					<SuggestingField
						label={t('debits.creditor')}
						suggestionsLabel={t('debits.billers')}
						names={billers.map(({ name }) => name)}
						{...form.text('creditorName')}
					/>
					<TextField
						label={t('debits.reference')}
						hint={t('debits.referenceHint')}
						autoCapitalize="characters"
						{...form.text('reference')}
					/>
					<AmountField
						label={t('debits.maximum')}
						hint={t('debits.maximumHint')}
						{...form.text('maxCents')}
					/>
					<DateField
						label={t('debits.startDate')}
						hint={t('debits.startDateHint')}
						{...form.text('startDate')}
					/>
				</>
			)}
			<SourceField source={source} label={t('debits.account')} />
		</Page>
	)
}
