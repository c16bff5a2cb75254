// Answers as react-native-biometrics' Android module does. The phone has no sensor unless a test gives it one.

/**
 * The phone's sensor. A test adds one to `enrolment` to enrol a finger. `prompt` is the system's dialog,
 * which resolves to false if she cancels, and rejects if the sensor fails.
 */
export const sensor = { prompt: jest.fn() }
let keyEnrolment

beforeEach(() => {
	Object.assign(sensor, { available: false, enrolment: 1 })
	sensor.prompt.mockReset().mockResolvedValue(true)
	keyEnrolment = undefined
})

export default function ReactNativeBiometrics() {
	return {
		isSensorAvailable: async () => ({ available: sensor.available }),
		biometricKeysExist: async () => ({ keysExist: Boolean(keyEnrolment) }),
		createKeys: async () => {
			keyEnrolment = sensor.enrolment
			return { publicKey: 'MIIB' }
		},
		createSignature: async () => {
			if (keyEnrolment !== sensor.enrolment)
				throw new Error('Error generating signature: Key permanently invalidated')
			return { success: await sensor.prompt() }
		},
	}
}
