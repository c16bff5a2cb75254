import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { deletionQuery } from '../../api/profile'
import { formatDate } from '../../i18n/dates'
import { ROUTES } from '../../routes'
import { Row, RowGroup } from '../../ui'

/** Leads to her request for deletion, while it is open. */
export const DeletionReminder = () => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const request = useQuery(deletionQuery).data
	if (!request) return null
	return (
		<RowGroup>
			<Row
				icon="user-slash"
				tone="warning"
				title={t('deletion.reminder')}
				detail={t('deletion.dueBy', { date: formatDate(request.dueBy) })}
				onPress={() => navigation.navigate(ROUTES.DATA_DELETION)}
			/>
		</RowGroup>
	)
}
