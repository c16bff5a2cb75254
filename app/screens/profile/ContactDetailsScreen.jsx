import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { parseAddress, parseEmail } from '../../../rules/contact'
import { saveContactDetails } from '../../session/profile'
import { useSession } from '../../session/session'
import { FormFooter, Page, useForm, useLeaveGuard } from '../../shell'
import { TextField } from '../../ui'

export const ContactDetailsScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const user = useSession(session => session.user)
	const form = useForm({
		fields: { email: parseEmail, address: parseAddress },
		initial: { email: user.email ?? '', address: user.address ?? '' },
		onSubmit: async (details, idempotencyKey, changed) => {
			if (Object.keys(changed).length) await saveContactDetails(changed)
			toast.success(t('profile.saved'))
			navigation.goBack()
		},
	})
	useLeaveGuard(form)

	return (
		<Page title={t('profile.contact')} footer={<FormFooter form={form} label={t('common.save')} />}>
			<TextField
				label={t('profile.email')}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				{...form.text('email')}
			/>
			<TextField
				label={t('profile.address')}
				hint={t('profile.addressHint')}
				autoComplete="street-address"
				multiline
				rows={3}
				textAlignVertical="top"
				{...form.text('address')}
				onSubmitEditing={undefined}
			/>
		</Page>
	)
}
