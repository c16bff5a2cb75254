import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect } from 'react'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { queryClient } from './api/cache'
import { Root } from './navigation/Root'
import { PrivacyCover } from './screens/access/PrivacyCover'
import { useAway, watchAbsence } from './session/absence'
import { watchConnectivity } from './session/connectivity'
import { restoreLanguage } from './session/language'
import { restoreSession } from './session/session'
import { QuestionDialog } from './shell/ask'
import { CrashGuard } from './shell/CrashGuard'
import { TYPE, useColors, useIsDark } from './theme'

export const App = () => {
	const isDark = useIsDark()
	const colors = useColors()
	const away = useAway()

	useEffect(() => {
		restoreLanguage().then(restoreSession)
		return watchConnectivity()
	}, [])
	useEffect(() => watchAbsence(), [])

	return (
		<GestureHandlerRootView style={[styles.app, { backgroundColor: colors.ground }]}>
			<SafeAreaProvider>
				<StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
				<CrashGuard>
					<QueryClientProvider client={queryClient}>
						<Root />
						{/* A dialog has a window of its own, above the cover. */}
						{!away && <QuestionDialog />}
					</QueryClientProvider>
				</CrashGuard>
				<Toaster
					position="top-center"
					theme={isDark ? 'dark' : 'light'}
					toastOptions={{
						titleStyle: [TYPE.smallLabel, { color: colors.text, fontWeight: 'normal' }],
						style: { backgroundColor: colors.mutedTint },
					}}
				/>
				{away && <PrivacyCover />}
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}

const styles = StyleSheet.create({ app: { flex: 1 } })
