import { useTranslation } from 'react-i18next'
import { signOut } from '../../session/session'
import { Page } from '../../shell'
import { Button } from '../../ui'

export const ProfileScreen = () => {
	const { t } = useTranslation()
	return (
		<Page
			title={t('tabs.profile')}
			footer={<Button kind="danger" label={t('signIn.signOut')} onPress={signOut} />}
		/>
	)
}

export const PROFILE_SCREENS = {}
