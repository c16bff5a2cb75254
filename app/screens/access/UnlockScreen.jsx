import { useFocusEffect } from '@react-navigation/native'
import { useEffect, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform, StyleSheet } from 'react-native'
import { MINUTE_MS } from '../../../rules/calendar'
import { givenNames } from '../../../rules/names'
import { errorMessage } from '../../i18n/errors'
import { ROUTES } from '../../routes'
import { signOut, useSession } from '../../session/session'
import { lockoutLeftMs, openWithBiometrics, openWithPin } from '../../session/unlock'
import { ask, Page, PinEntry, useOpenHelp } from '../../shell'
import { useIsShort } from '../../theme'
import { Button, IconDisc, Inline, Notice, Stack, Text } from '../../ui'
import { recognise } from './biometrics'
import { confirmSignOut } from './confirmSignOut'

/** The remembered lock-out, for as long as it lasts. */
const useLockout = () => {
	const lockout = useSession(session => session.lockout)
	const [, lookAgain] = useReducer(count => count + 1, 0)
	const leftMs = lockoutLeftMs(lockout)
	useEffect(() => {
		const timer = leftMs > 0 && setTimeout(lookAgain, Math.min(leftMs, MINUTE_MS))
		return () => clearTimeout(timer)
	})
	return leftMs > 0 ? lockout : null
}

// Left alone, Android's back button would go on to the hidden screens beneath and close one.
const backLeavesTheApp = () => {
	if (Platform.OS !== 'android') return undefined
	const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
		BackHandler.exitApp()
		return true
	})
	return () => subscription.remove()
}

const tryBiometrics = () => void openWithBiometrics(recognise)

// A lock-out has its own notice, which outlasts the PIN boxes' errors.
const tryPin = pin =>
	openWithPin(pin).catch(error => {
		if (error.status !== 423) throw error
	})

export const UnlockScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	const name = useSession(session => session.user && givenNames(session.user.name))
	const isShort = useIsShort()
	const lockout = useLockout()
	const biometrics = useSession(session => session.biometrics) && !lockout
	useFocusEffect(backLeavesTheApp)
	useEffect(tryBiometrics, [])

	const forgotPin = async () => {
		const question = {
			title: t('lock.forgotTitle'),
			message: t('lock.forgotMessage'),
			yes: t('lock.forgotYes'),
			detour: {
				icon: 'location-dot',
				label: t('help.findBranch'),
				onPress: () => navigation.navigate(ROUTES.FINDER),
			},
		}
		if (await ask(question)) signOut({ reason: 'forgotPin' })
	}

	// No offline banner: it would tell her to wait, and she can unlock without a connection.
	return (
		<Page
			banner={null}
			footer={<Button kind="secondary" icon="headset" label={t('common.getHelp')} onPress={openHelp} />}
		>
			<Stack center gap="sm" style={styles.greeting}>
				{!lockout && !isShort && <IconDisc name="lock" size={56} />}
				<Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.5}>
					{t('lock.title', { name })}
				</Text>
			</Stack>
			{lockout && <Notice tone="danger" message={errorMessage(lockout)} />}
			<PinEntry
				prompt={t(lockout ? 'lock.lockedOut' : 'lock.prompt')}
				onSubmit={tryPin}
				autoFocus={!biometrics && !lockout}
			/>
			<Stack gap="xs">
				{biometrics && (
					<Button kind="secondary" icon="fingerprint" label={t('biometrics.use')} onPress={tryBiometrics} />
				)}
				<Inline wrap gap="none" style={styles.exits}>
					<Button kind="plain" label={t('lock.forgot')} onPress={forgotPin} />
					<Button kind="plain" label={t('signIn.signOut')} onPress={confirmSignOut} />
				</Inline>
			</Stack>
		</Page>
	)
}

const styles = StyleSheet.create({
	greeting: { flexGrow: 1, justifyContent: 'center' },
	exits: { justifyContent: 'center' },
})
