import { useTranslation } from 'react-i18next'
import { parseDate } from '../../../rules/calendar'
import { parseAmount } from '../../../rules/money'
import { parsePocketName } from '../../../rules/text'
import { bankToday } from '../../api/client'
import { createPocket } from '../../api/pockets'
import { SourceField, useSource } from '../../payments'
import { ROUTES } from '../../routes'
import { DateField, FormFooter, optional, Page, useForm, useLeaveGuard } from '../../shell'
import { AmountField, TextField } from '../../ui'

export const NewPocketScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const source = useSource()

	const form = useForm({
		fields: { name: parsePocketName, goalCents: optional(parseAmount), targetDate: optional(parseDate) },
		onSubmit: async (fields, idempotencyKey) => {
			const pocket = await createPocket({ ...fields, accountId: source.account.id, idempotencyKey })
			navigation.replace(ROUTES.POCKET, { pocketId: pocket.id })
		},
	})
	useLeaveGuard(form)

	return (
		<Page
			title={t('pockets.new')}
			footer={<FormFooter form={form} label={t('pockets.create')} disabled={!source.account} />}
		>
			<TextField
				autoFocus
				label={t('pockets.name')}
				placeholder={t('pockets.nameExample')}
				{...form.text('name')}
			/>
			<AmountField label={t('pockets.goal')} {...form.text('goalCents')} />
			<DateField label={t('pockets.date')} min={bankToday()} {...form.text('targetDate')} />
			{source.accounts.length !== 1 && <SourceField source={source} />}
		</Page>
	)
}
