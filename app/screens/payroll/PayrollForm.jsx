import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { parseInterbankKey } from '../../../rules/destinations'
import { parseBankName, parseEmployerName } from '../../../rules/payroll'
import { banksQuery } from '../../api/catalog'
import { requestPayroll } from '../../api/payroll'
import { SourceField, useSource } from '../../payments'
import { chosen, FormFooter, Page, useForm, useLeaveGuard } from '../../shell'
import { Checkbox, SuggestingField, Text, TextField } from '../../ui'

const FIELDS = {
	employerName: parseEmployerName,
	originInterbankKey: parseInterbankKey,
	originBank: parseBankName,
	consent: chosen('consent_required'),
}

/** The names to suggest: only the key's own bank, once the key says which that is. */
const likelyBanks = (banks, typedKey) => {
	const ofKey = banks.filter(({ code }) => parseInterbankKey(typedKey).value?.startsWith(code))
	return (ofKey.length ? ofKey : banks).map(({ name }) => name)
}

export const PayrollForm = () => {
	const { t } = useTranslation()
	const source = useSource()
	const banks = useQuery(banksQuery).data ?? []
	const form = useForm({
		fields: FIELDS,
		initial: { consent: false },
		onSubmit: (fields, idempotencyKey) =>
			requestPayroll({ ...fields, accountId: source.account.id, idempotencyKey }),
	})
	useLeaveGuard(form)

	const account = <SourceField source={source} label={t('payroll.account')} />
	if (!source.account) return <Page title={t('actions.payroll')}>{account}</Page>

	const footer = (
		<>
			<Checkbox label={t('payroll.consent')} {...form.choice('consent')} />
			<FormFooter form={form} label={t('payroll.send')} />
		</>
	)
	return (
		<Page title={t('actions.payroll')} query={source.query} footer={footer}>
			<Text tone="muted">{t('payroll.intro')}</Text>
			<TextField label={t('payroll.employer')} autoCapitalize="words" {...form.text('employerName')} />
			<TextField
				label={t('payroll.key')}
				hint={t('payroll.keyHint')}
				inputMode="numeric"
				{...form.text('originInterbankKey')}
			/>
			<SuggestingField
				label={t('payroll.bank')}
				suggestionsLabel={t('payroll.banks')}
				names={likelyBanks(banks, form.values.originInterbankKey)}
				{...form.text('originBank')}
			/>
			{account}
		</Page>
	)
}
