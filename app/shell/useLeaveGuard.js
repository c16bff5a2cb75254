import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ask } from './ask'

/** Asks before going back would lose what she typed into a form from `useForm`. A busy form's write cannot be discarded. */
export const useLeaveGuard = form => {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const focused = useIsFocused()

	usePreventRemove(focused && form.dirty && !form.busy, async ({ data: { action } }) => {
		const question = {
			title: t('common.discardTitle'),
			yes: t('common.discard'),
			no: t('common.keepEditing'),
			danger: true,
		}
		const losesText = ['GO_BACK', 'POP'].includes(action.type)
		if (!losesText || (await ask(question))) navigation.dispatch(action)
	})
}
