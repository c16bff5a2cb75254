import { listQuery, updateList, withRecord } from './cache'
import { client } from './client'
import { keptRequest } from './home'

export const readProfile = () => client.get('/profile')

export const updateProfile = changes => client.patch('/profile', changes)

export const requestPhoneCode = phone => client.query('/profile/phone/code', { phone })

export const confirmPhone = ({ phone, challengeId, code, pin }) =>
	client.post('/profile/phone', { phone, challengeId, code, pin })

export const requestDeletion = () => client.post('/support-requests', { kind: 'data_deletion' })

/** Her open request for deletion, or null. */
export const deletionQuery = {
	...listQuery('deletions', '/support-requests?kind=data_deletion&limit=1', keptRequest),
	select: requests =>
		requests.find(({ kind, status }) => kind === 'data_deletion' && status === 'open') ?? null,
}

/** `deletionQuery`, for Home. Making a request ends the sign-in, so one that starts with none never asks again. */
export const deletionReminderQuery = {
	...deletionQuery,
	enabled: ({ state: { data } }) => !data || Boolean(deletionQuery.select(data)),
}

export const withdrawDeletion = async id =>
	updateList('deletions', withRecord(await client.post(`/support-requests/${id}/cancel`)))
