import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ROUTES } from '../../routes'
import { Row, RowGroup } from '../../ui'
import { formatCallTime } from './phoneClock'
import { STAGE_LOOKS } from './stages'
import { useCallbackStatus } from './useCallbackStatus'

const SLOWLY = { pollMs: 30_000, tickMs: 5000 }

const ATTEMPT_TITLES = {
	missing: 'help.attempt.missing.title',
	drafted: 'help.reminder.unconfirmed',
	unconfirmed: 'help.reminder.unconfirmed',
}

/** Leads to Help while a callback is open, and while one that she asked for is not known to have arrived. */
export const CallbackReminder = () => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { request, stage, attempt } = useCallbackStatus(SLOWLY)
	const isOpen = request?.status === 'open'
	if (!isOpen && !ATTEMPT_TITLES[attempt]) return null

	const row = isOpen
		? {
				...STAGE_LOOKS[stage],
				title: t(`help.reminder.${stage === 'late' ? 'late' : 'due'}`, {
					time: formatCallTime(request.dueBy),
				}),
				detail: stage === 'tried' && t('help.triedAt', { time: formatCallTime(request.lastTriedAt) }),
			}
		: { icon: 'triangle-exclamation', tone: 'warning', title: t(ATTEMPT_TITLES[attempt]) }
	return (
		<RowGroup>
			<Row {...row} onPress={() => navigation.navigate(ROUTES.HELP_TAB)} />
		</RowGroup>
	)
}
