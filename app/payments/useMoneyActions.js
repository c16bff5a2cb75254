import { useNavigation } from '@react-navigation/native'
import { ROUTES } from '../routes'
import { useOnline } from '../session/connectivity'
import { useUnconfirmed } from './PayerProvider'

/** For whatever starts a payment: `disabled` offline, and `start` leads to an unconfirmed one first. */
export const useMoneyActions = () => {
	const navigation = useNavigation()
	const unconfirmed = useUnconfirmed()
	return {
		disabled: !useOnline(),
		start: (route, params) =>
			unconfirmed ? navigation.navigate(ROUTES.UNCONFIRMED) : navigation.navigate(route, params),
	}
}
