import { formatPhone } from '../../../rules/phone'
import { config } from '../../config'

/** The ways to reach an advisor, as values for strings. The line never breaks in two. */
export const NUMBERS = {
	line: formatPhone(config.advisorLine).replaceAll(' ', '\u00a0'),
	code: config.smsShortCode,
	keyword: config.helpKeyword,
}
