import { useTranslation } from 'react-i18next'
import { parseReference, takesLetters } from '../../../rules/bills'
import { queryClient } from '../../api/cache'
import { billQuery } from '../../api/catalog'
import { ROUTES } from '../../routes'
import { FormFooter, Page, useForm } from '../../shell'
import { TextField } from '../../ui'
import { BillScanner } from './BillScanner'

export const BillReferenceScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { biller } = route.params

	const form = useForm({
		fields: { reference: text => parseReference(biller, text) },
		onSubmit: async ({ reference }) => {
			// Asked here, so that a reference that the biller does not know is marked on its field.
			await queryClient.fetchQuery({ ...billQuery(biller, reference), networkMode: 'always' })
			navigation.navigate(ROUTES.BILL_AMOUNT, { biller, reference })
		},
	})

	return (
		<Page title={biller.name} footer={<FormFooter form={form} label={t('common.continue')} />}>
			<TextField
				label={t('receipt.reference')}
				hint={t('bills.referenceHint')}
				inputMode={takesLetters(biller) ? 'text' : 'numeric'}
				{...form.text('reference')}
			/>
			<BillScanner biller={biller} onReference={reference => form.set('reference', reference)} />
		</Page>
	)
}
