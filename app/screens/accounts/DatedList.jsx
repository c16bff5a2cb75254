import groupBy from 'lodash/groupBy'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { bankDate } from '../../../rules/calendar'
import { formatDate } from '../../i18n/dates'
import { Loaded, WriteButton } from '../../shell'
import { EmptyState, List } from '../../ui'

/** The records of `usePages`, grouped by the bank date of their `dateField`. More load as she nears the end. */
export const DatedList = ({ pages: { query, refresh }, dateField, row, header, emptyTitle }) => {
	const { t } = useTranslation()
	const days = useMemo(() => {
		const items = query.data?.pages.flatMap(page => page.items)
		return Object.entries(groupBy(items, item => bankDate(item[dateField])))
	}, [query.data, dateField])
	const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })

	return (
		<List
			header={header}
			refresh={refresh}
			sections={days.map(([title, items]) => ({ title, items, row }))}
			formatTitle={formatDate}
			onEndReached={loadMore}
			footer={
				query.hasNextPage && (
					<WriteButton
						kind="plain"
						label={t('movements.more')}
						busy={query.isFetchingNextPage}
						onPress={loadMore}
					/>
				)
			}
			empty={<Loaded query={query}>{() => <EmptyState icon="receipt" title={emptyTitle} />}</Loaded>}
		/>
	)
}
