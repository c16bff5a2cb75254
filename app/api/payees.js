import { sortByName } from '../../rules/order'
import { listQuery, updateList, withRecord } from './cache'
import { client } from './client'

/** Her payees of every kind, A to Z. */
export const payeesQuery = listQuery('payees', '/payees')

const remember = payee => {
	updateList('payees', payees => sortByName(withRecord(payee)(payees), 'alias'))
	return payee
}

export const addPayee = payee => client.post('/payees', payee).then(remember)

export const editPayee = (id, changes) => client.patch(`/payees/${id}`, changes).then(remember)

export const deletePayee = async id => {
	await client.delete(`/payees/${id}`).catch(error => {
		// A resent delete finds nothing left, which is what she wanted.
		if (error.code !== 'not_found') throw error
	})
	updateList('payees', payees => payees.filter(payee => payee.id !== id))
}
