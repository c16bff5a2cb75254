import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { toast } from 'sonner-native'
import { config } from '../../config'
import { dial } from '../../device/phoneApps'
import { Button, Inline } from '../../ui'
import { NUMBERS } from './numbers'

/** "Request callback" and "Call". `lead` names the one to stress, `request` or `call`, if either. */
export const HelpActions = ({ lead, request }) => {
	const { t } = useTranslation()
	const call = async () => {
		if (!(await dial(config.advisorLine))) toast.error(t('help.cannotDial', NUMBERS))
	}
	const buttons = [
		{ name: 'request', ...request, style: styles.wide },
		{ name: 'call', label: t('help.call'), icon: 'phone', onPress: call, style: styles.narrow },
	]
	return (
		<Inline wrap>
			{(lead === 'call' ? buttons.reverse() : buttons).map(({ name, ...button }) => (
				<Button key={name} kind={name === lead ? 'primary' : 'secondary'} {...button} />
			))}
		</Inline>
	)
}

const styles = StyleSheet.create({
	wide: { flexGrow: 3, maxWidth: '100%' },
	narrow: { flexGrow: 1, maxWidth: '100%' },
})
