import { useTranslation } from 'react-i18next'
import { formatPesos } from '../../rules/money'
import { setBalancesHidden, useBalancesHidden } from '../session/hiddenBalances'
import { HeroAmount, IconButton } from '../ui'

const MASK = '$••••'
const masked = () => MASK

/** Returns `formatPesos` for what she has or owes, which gives dots while balances are hidden. */
export const useBalanceFormat = () => (useBalancesHidden() ? masked : formatPesos)

/** `HeroAmount` for what she has or owes. */
export const BalanceHero = props => <HeroAmount {...props} format={useBalanceFormat()} />

/** The switch that hides balances on every screen. */
export const HideBalancesButton = () => {
	const { t } = useTranslation()
	const isHidden = useBalancesHidden()
	return (
		<IconButton
			icon={isHidden ? 'eye-slash' : 'eye'}
			tone="muted"
			label={t(isHidden ? 'common.showBalances' : 'common.hideBalances')}
			onPress={() => setBalancesHidden(!isHidden)}
		/>
	)
}
