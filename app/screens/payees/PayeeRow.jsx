import { formatPhone } from '../../../rules/phone'
import { bankDetail, TYPE_ICONS } from '../../payments'
import { Row } from '../../ui'

export const PAYEE_ICONS = { transfer: 'user', biller: TYPE_ICONS.bill, airtime: TYPE_ICONS.airtime }

const DETAILS = {
	transfer: bankDetail,
	biller: payee => payee.destination,
	airtime: payee => formatPhone(payee.destination),
}

export const PayeeRow = ({ payee, onPress }) => (
	<Row
		icon={PAYEE_ICONS[payee.kind]}
		title={payee.alias}
		detail={DETAILS[payee.kind](payee)}
		onPress={onPress}
	/>
)
