import { client } from './client'

export const requestCode = identifier => client.query('/auth/code', { identifier })

export const verifyCode = ({ challengeId, code, pin }) =>
	client.query('/auth/verify', { challengeId, code, pin })

export const redeemActivationCode = ({ challengeId, code, activationCode, pin }) =>
	client.post('/auth/activate', { challengeId, code, activationCode, pin })

/** Resolves to `{user, ...home}` if the PIN is hers. */
export const verifyPin = pin => client.query('/auth/unlock', { pin })

export const replacePin = ({ pin, newPin }) => client.post('/auth/pin', { pin, newPin })

export const endToken = () => client.query('/auth/sign-out')
