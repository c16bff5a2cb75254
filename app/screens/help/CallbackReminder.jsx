import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { formatTime } from '../../i18n/dates'
import { ROUTES } from '../../routes'
import { Row, RowGroup } from '../../ui'
import { STAGE_LOOKS } from './stages'
import { useCallbackStatus } from './useCallbackStatus'

const SLOWLY = { pollMs: 30_000, tickMs: 5000 }

/** Leads to Help while a callback is open, and when the text that she meant to send has not arrived. */
export const CallbackReminder = () => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { request, stage, attempt } = useCallbackStatus(SLOWLY)
	const isOpen = request?.status === 'open'
	if (!isOpen && attempt !== 'missing') return null

	const row = isOpen
		? {
				...STAGE_LOOKS[stage],
				title: t(`help.reminder.${stage === 'late' ? 'late' : 'due'}`, { time: formatTime(request.dueBy) }),
				detail: stage === 'tried' && t('help.triedAt', { time: formatTime(request.lastTriedAt) }),
			}
		: { icon: 'triangle-exclamation', tone: 'warning', title: t('help.attempt.missing.title') }
	return (
		<RowGroup>
			<Row {...row} onPress={() => navigation.navigate(ROUTES.HELP_TAB)} />
		</RowGroup>
	)
}
