import { queryClient } from './cache'
import { client } from './client'

/** Her name and contact details as they are now. Offline, it waits for the connection. */
export const readProfile = () =>
	queryClient.fetchQuery({
		queryKey: ['profile'],
		queryFn: () => client.get('/profile'),
		staleTime: 0,
		gcTime: 0,
	})

export const updateProfile = changes => client.patch('/profile', changes)

export const requestPhoneCode = phone => client.query('/profile/phone/code', { phone })

export const confirmPhone = ({ phone, challengeId, code, pin }) =>
	client.post('/profile/phone', { phone, challengeId, code, pin })

export const requestDeletion = () => client.post('/support-requests', { kind: 'data_deletion' })
