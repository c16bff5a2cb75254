import { useState } from 'react'
import { PayerProvider } from '../payments/PayerProvider'
import { GATE_SCREENS } from '../screens/access'
import { useSession } from '../session/session'
import { bankNavigation } from '../shell/navigation'
import { BANK_SCREENS } from './bankScreens'
import { Navigator } from './Navigator'

const Bank = ({ customerId }) => {
	const [ready, setReady] = useState(false)
	return (
		<PayerProvider customerId={customerId} ready={ready}>
			<Navigator ref={bankNavigation} screens={BANK_SCREENS} onReady={() => setReady(true)} />
		</PayerProvider>
	)
}

/** The bank for a customer whose session is open, and otherwise the screens that lead there. */
export const Root = () => {
	const { status, user } = useSession()
	if (status === 'open') return <Bank key={user.id} customerId={user.id} />
	return GATE_SCREENS[status] ? <Navigator key={status} screens={GATE_SCREENS[status]} /> : null
}
