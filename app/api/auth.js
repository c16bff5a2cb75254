import { client } from './client'

export const requestCode = identifier => client.post('/auth/code', { identifier })

export const verifyCode = ({ challengeId, code, pin }) =>
	client.post('/auth/verify', { challengeId, code, pin })

export const endToken = () => client.post('/auth/sign-out')
