import { randomBytes } from 'node:crypto'
import { NETWORK_TYPES } from '../../rules/operationTypes.js'

const newSecret = () => randomBytes(32).toString('hex')

/**
 * Settings for `serve` with new secrets, on a free port, as if behind a TLS proxy on loopback. Give
 * it `DATABASE_URL` and `KANNEL_URL`, and `SWITCH_URL` for a bank that has a switch.
 */
export const liveEnvironment = settings => ({
	BANK_CODE: '998',
	BANK_NAME: 'Banco Ficticio',
	FOUNDATION_NAME: 'Fundación Ficticia',
	PIN_PEPPER: newSecret(),
	PORT: '0',
	TLS_PROXY_ADDRESSES: '127.0.0.1',
	KANNEL_USERNAME: 'bank',
	KANNEL_PASSWORD: newSecret(),
	KANNEL_INBOUND_SECRET: newSecret(),
	SMS_SHORT_CODE: '55010',
	...(settings.SWITCH_URL && {
		SWITCH_TYPES: NETWORK_TYPES.join(),
		SWITCH_TOKEN: newSecret(),
		SWITCH_NOTICE_SECRET: newSecret(),
	}),
	...settings,
})
