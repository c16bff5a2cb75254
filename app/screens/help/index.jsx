import { useTranslation } from 'react-i18next'
import { Page } from '../../shell'

export const HelpScreen = () => <Page title={useTranslation().t('tabs.help')} />

export const CallbackReminder = () => null
