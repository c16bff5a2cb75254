import ReactNativeBiometrics from 'react-native-biometrics'

// On a shared phone the whole household knows the passcode, so it may not stand in for a finger.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false })

/** Whether the phone has a fingerprint or a face enrolled that the app may ask for. */
export const hasBiometrics = () =>
	sensor.isSensorAvailable().then(
		({ available }) => available,
		() => false,
	)

/** Shows the phone's own prompt, and resolves to whether it recognised her. Rejects if the sensor fails. */
export const promptBiometrics = async ({ title, cancel }) =>
	(await sensor.simplePrompt({ promptMessage: title, cancelButtonText: cancel })).success
