import { useTranslation } from 'react-i18next'
import { callbackStage } from '../../../rules/help'
import { formatDateTime } from '../../i18n/dates'
import { Row, RowGroup } from '../../ui'
import { STAGE_LOOKS } from './stages'

/** Her last few requests that have ended. Nothing shows until there is one. */
export const PastCallbacks = ({ callbacks }) => {
	const { t } = useTranslation()
	const past = callbacks?.filter(({ status }) => status !== 'open')
	if (!past?.length) return null
	return (
		<RowGroup title={t('help.past')}>
			{past.map(request => {
				const stage = callbackStage(request)
				return (
					<Row
						key={request.id}
						{...STAGE_LOOKS[stage]}
						title={`${t(`help.stage.${stage}`)} · ${request.reference}`}
						detail={formatDateTime(request.createdAt)}
					/>
				)
			})}
		</RowGroup>
	)
}
