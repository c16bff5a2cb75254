import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { HEADER_HEIGHT, TYPE, useColors, useIsDark } from '../theme'

/** Where toasts drop: below the header, so that they never cover its buttons. The app mounts it once. */
export const Toasts = () => {
	const colors = useColors()
	return (
		<Toaster
			position="top-center"
			offset={useSafeAreaInsets().top + HEADER_HEIGHT}
			theme={useIsDark() ? 'dark' : 'light'}
			toastOptions={{
				titleStyle: [TYPE.smallLabel, { color: colors.text, fontWeight: 'normal' }],
				style: { backgroundColor: colors.mutedTint },
			}}
		/>
	)
}
