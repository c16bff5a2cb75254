import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { parseInterbankKey } from '../../../rules/destinations'
import { parseBankName, parseEmployerName } from '../../../rules/payroll'
import { banksQuery } from '../../api/catalog'
import { requestPayroll } from '../../api/payroll'
import { SourceField, useSource } from '../../payments'
import { chosen, FormFooter, Page, useForm, useLeaveGuard } from '../../shell'
import { Card, Checkbox, Fact, Text, TextField } from '../../ui'

/** The catalogue's bank of a typed interbank key, null if it has none, and undefined until the key is valid. */
const bankOf = (banks, typedKey) => {
	const key = parseInterbankKey(typedKey).value
	return key && (banks.find(({ code }) => key.startsWith(code)) ?? null)
}

export const PayrollForm = () => {
	const { t } = useTranslation()
	const source = useSource()
	const banks = useQuery(banksQuery).data ?? []
	const form = useForm({
		fields: {
			employerName: parseEmployerName,
			originInterbankKey: parseInterbankKey,
			originBank: (text, { originInterbankKey }) => {
				const bank = bankOf(banks, originInterbankKey)
				return bank === null ? parseBankName(text) : { value: bank?.name }
			},
			consent: chosen('consent_required'),
		},
		initial: { consent: false },
		onSubmit: (fields, idempotencyKey) =>
			requestPayroll({ ...fields, accountId: source.account.id, idempotencyKey }),
	})
	useLeaveGuard(form)
	const bank = bankOf(banks, form.values.originInterbankKey)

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
			{bank && (
				<Card>
					<Fact label={t('payroll.bank')} value={bank.name} />
				</Card>
			)}
			{bank === null && (
				<TextField label={t('payroll.bank')} autoCapitalize="words" {...form.text('originBank')} />
			)}
			{account}
		</Page>
	)
}
