import { useQuery } from '@tanstack/react-query'
import { bankDate } from '../../../rules/calendar'
import { homeQuery } from '../../api/home'

const todayOf = home => bankDate(home.asOf)

/** An account's status, which is `expired` for insurance whose last day has passed by the bank's clock. */
export const useAccountStatus = account => {
	const today = useQuery({ ...homeQuery, enabled: false, select: todayOf }).data
	return account?.status === 'active' && account.insurance?.validUntil < today ? 'expired' : account?.status
}
