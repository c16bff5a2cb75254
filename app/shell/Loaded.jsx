import { useTranslation } from 'react-i18next'
import { errorMessage } from '../i18n/errors'
import { Button, EmptyState, Skeleton } from '../ui'

/** Renders `children(data)` once a query has data, however old. Until then it says why there is none. */
export const Loaded = ({ query, children }) => {
	const { t } = useTranslation()
	if (query.data !== undefined) return children(query.data)
	if (query.isPaused)
		return (
			<EmptyState
				icon="wifi"
				tone="warning"
				title={t('common.notSaved')}
				message={t('common.notSavedHint')}
			/>
		)
	if (!query.isError) return <Skeleton />
	return (
		<EmptyState
			icon="triangle-exclamation"
			tone="warning"
			title={t('common.couldNotLoad')}
			message={errorMessage(query.error)}
		>
			<Button kind="secondary" label={t('common.tryAgain')} onPress={query.refetch} />
		</EmptyState>
	)
}
