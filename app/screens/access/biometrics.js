import { toast } from 'sonner-native'
import { bindBiometrics, hasBiometrics, promptBiometrics } from '../../device/biometrics'
import { i18n } from '../../i18n'
import { errorMessage } from '../../i18n/errors'
import { chooseBiometrics } from '../../session/profile'
import { ask } from '../../shell'

const LAPSED_NOTICE_MS = 12_000

const choose = on => chooseBiometrics(on).catch(error => toast.error(errorMessage(error)))

const sayItFailed = () => void toast(i18n.t('biometrics.failed'))

/** Resolves to whether the phone recognised her. If the enrolment has changed they go off, and she is told. */
export const recognise = async () => {
	const words = { title: i18n.t('biometrics.prompt'), cancel: i18n.t('common.cancel') }
	const outcome = await promptBiometrics(words).catch(sayItFailed)
	if (outcome === 'lapsed') {
		toast(i18n.t('biometrics.lapsed'), { duration: LAPSED_NOTICE_MS })
		await choose(false)
	}
	return outcome === 'recognised'
}

/** Asks whether she wants biometric unlock, where the phone has it, and tries it before switching it on. */
export const offerBiometrics = async () => {
	const question = {
		title: i18n.t('biometrics.offerTitle'),
		message: i18n.t('biometrics.offerMessage'),
		yes: i18n.t('biometrics.turnOn'),
		no: i18n.t('biometrics.notNow'),
	}
	if (!(await hasBiometrics()) || !(await ask(question))) return
	if (await bindBiometrics().then(recognise, sayItFailed)) await choose(true)
}

export const turnOffBiometrics = () => choose(false)
