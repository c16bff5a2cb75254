import { i18n } from '../../app/i18n'
import { useText } from '../strings'
import { Button } from '../ui/parts'
import { usePreferences } from './preferences'

export const LanguageButton = () => {
	const t = useText()
	const language = i18n.language === 'es' ? 'en' : 'es'
	return (
		<Button look="plain" lang={language} onClick={() => usePreferences.setState({ language })}>
			{t('bar.otherLanguage')}
		</Button>
	)
}
