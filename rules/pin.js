import { withoutSeparators } from './text.js'

export const PIN_LENGTH = 6
export const PIN_TRIES = 5
export const LOCK_MINUTES = 30

/** After this many wrong PINs in a row, the PIN must be reset. */
export const PIN_TRIES_BEFORE_RESET = 100

const sixDigits = problem => text => {
	const value = withoutSeparators(text)
	return /^\d{6}$/.test(value) ? { value } : { problem }
}

export const parsePin = sixDigits('pin_length')
export const parseCode = sixDigits('code_length')

const RUNS = ['012345678901234', '987654321098765']

/** Reads a PIN that she is choosing: no run like 123456, and no repeat like 111111, 121212 or 123123. */
export const parseNewPin = text => {
	const { value, problem } = parsePin(text)
	if (problem) return { problem }
	const weak = /^(\d{1,3})\1+$/.test(value) || RUNS.some(run => run.includes(value))
	return weak ? { problem: 'pin_weak' } : { value }
}
