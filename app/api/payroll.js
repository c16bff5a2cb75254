import uniqBy from 'lodash/uniqBy'
import { fields, listQuery, refresh, updateList } from './cache'
import { client } from './client'

/** Her payroll portability requests, newest first. She opens them to see what has changed, so they are always read anew. */
export const payrollRequestsQuery = {
	...listQuery(
		'payrollRequests',
		'/payroll-requests',
		fields('id', 'accountId', 'employerName', 'originBank', 'status', 'reason', 'createdAt', 'updatedAt'),
	),
	staleTime: 0,
}

export const requestPayroll = async form => {
	const request = await client.post('/payroll-requests', form).catch(error => {
		// An earlier try got through unheard, and that is the request to show her.
		if (error.code === 'payroll_request_open') refresh('payrollRequests')
		throw error
	})
	updateList('payrollRequests', requests => uniqBy([request, ...requests], 'id'))
}
