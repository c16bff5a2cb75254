import { client } from './client'

export const updateProfile = changes => client.patch('/profile', changes)

export const requestPhoneCode = phone => client.post('/profile/phone/code', { phone })

export const confirmPhone = ({ phone, challengeId, code, pin }) =>
	client.post('/profile/phone', { phone, challengeId, code, pin })

export const requestDeletion = () => client.post('/support-requests', { kind: 'data_deletion' })
