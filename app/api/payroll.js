import uniqBy from 'lodash/uniqBy'
import { listQuery, refresh, updateList } from './cache'
import { client } from './client'

/** Her payroll portability requests, newest first. She opens them for news, so they are always read anew. */
export const payrollRequestsQuery = { ...listQuery('payrollRequests', '/payroll-requests'), staleTime: 0 }

export const requestPayroll = async fields => {
	const request = await client.post('/payroll-requests', fields).catch(error => {
		// An earlier try got through unheard, and that is the request to show her.
		if (error.code === 'payroll_request_open') refresh('payrollRequests')
		throw error
	})
	updateList('payrollRequests', requests => uniqBy([request, ...requests], 'id'))
}
