import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { copyText } from '../../device/clipboard'
import { Button } from '../../ui'

/** An interbank key as bank, city, account and check digit. */
export const groupKey = interbankKey => interbankKey.replace(/(\d{3})(\d{3})(\d{11})(\d)/, '$1 $2 $3 $4')

/** Copies the digits alone, which any bank's form takes. */
export const CopyKeyButton = ({ interbankKey, kind }) => {
	const { t } = useTranslation()
	const copy = () =>
		copyText(interbankKey).then(
			() => toast.success(t('accounts.keyCopied')),
			() => toast.error(t('errors.unexpected')),
		)
	return <Button kind={kind} icon="copy" label={t('accounts.copyKey')} onPress={copy} />
}
