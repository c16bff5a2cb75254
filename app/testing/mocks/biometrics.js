// Answers as the library's native module does. The phone has no sensor unless a test gives it one.
export const sensor = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() }

beforeEach(() => {
	sensor.isSensorAvailable.mockReset().mockResolvedValue({ available: false })
	sensor.simplePrompt.mockReset().mockResolvedValue({ success: true })
})

export default function ReactNativeBiometrics() {
	return sensor
}
