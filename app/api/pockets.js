import { listQuery, refresh, updateList, withRecord } from './cache'
import { client } from './client'

export const pocketsQuery = listQuery('pockets', '/pockets')

export const createPocket = async fields =>
	updateList('pockets', withRecord(await client.post('/pockets', fields)))

export const closePocket = async id => {
	await client.post(`/pockets/${id}/close`)
	updateList('pockets', pockets => pockets.filter(pocket => pocket.id !== id))
	refresh('accounts')
}
