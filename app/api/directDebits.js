import { KEPT, listQuery, pagedQuery, updateList, withRecord } from './cache'
import { client } from './client'

export const directDebitsQuery = listQuery('directDebits', '/direct-debits')

/** What a creditor has charged, or tried to. */
export const chargesQuery = id => ({
	...KEPT,
	...pagedQuery(['charges', id], `/direct-debits/${id}/charges`),
})

const remember = debit => {
	updateList('directDebits', withRecord(debit))
	return debit
}

export const addDirectDebit = fields => client.post('/direct-debits', fields).then(remember)

/** `action` is suspend, cancel or resume, which alone takes the PIN. */
export const changeDirectDebit = (id, action, pin) =>
	client.post(`/direct-debits/${id}/${action}`, { pin }).then(remember)
