import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { config } from '../../config'
import { openLink } from '../../device/phoneApps'
import { Icon, Row, RowGroup } from '../../ui'

const withoutScheme = url => url.replace(/^\w+:(\/\/)?/, '')

/** The bank's privacy notice and its contact for complaints, those of them that it has configured. */
export const LegalLinks = () => {
	const { t } = useTranslation()
	const links = [
		{ icon: 'shield-halved', title: t('profile.privacy'), url: config.privacyNoticeUrl },
		{ icon: 'comment-dots', title: t('profile.complaints'), url: config.complaintsUrl },
	].filter(({ url }) => url)
	if (!links.length) return null

	const open = async url => {
		if (!(await openLink(url))) toast.error(t('profile.cannotOpen'))
	}
	return (
		<RowGroup title={t('profile.rights')}>
			{links.map(({ url, ...row }) => (
				<Row
					key={row.icon}
					role="link"
					detail={withoutScheme(url)}
					end={<Icon name="arrow-up-right-from-square" tone="muted" size={13} />}
					onPress={() => open(url)}
					{...row}
				/>
			))}
		</RowGroup>
	)
}
