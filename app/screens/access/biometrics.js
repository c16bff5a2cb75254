import { toast } from 'sonner-native'
import { hasBiometrics, promptBiometrics } from '../../device/biometrics'
import { i18n } from '../../i18n'
import { errorMessage } from '../../i18n/errors'
import { chooseBiometrics } from '../../session/profile'
import { ask } from '../../shell'

/** Resolves to whether the phone recognised her. If its sensor fails, she is told to use her PIN. */
export const recognise = () =>
	promptBiometrics({ title: i18n.t('biometrics.prompt'), cancel: i18n.t('common.cancel') }).catch(() => {
		toast(i18n.t('biometrics.failed'))
		return false
	})

const choose = on => chooseBiometrics(on).catch(error => toast.error(errorMessage(error)))

/** Asks whether she wants biometric unlock, where the phone has it, and tries it before switching it on. */
export const offerBiometrics = async () => {
	const question = {
		title: i18n.t('biometrics.offerTitle'),
		message: i18n.t('biometrics.offerMessage'),
		yes: i18n.t('biometrics.turnOn'),
		no: i18n.t('biometrics.notNow'),
	}
	if ((await hasBiometrics()) && (await ask(question)) && (await recognise())) await choose(true)
}

export const turnOffBiometrics = () => choose(false)
