import { listQuery, refresh, updateList, withRecord } from './cache'
import { client } from './client'

export const pocketsQuery = listQuery('pockets', '/pockets')

export const createPocket = async fields => {
	const pocket = await client.post('/pockets', fields)
	updateList('pockets', withRecord(pocket))
	return pocket
}

export const closePocket = async id => {
	await client.post(`/pockets/${id}/close`)
	updateList('pockets', pockets => pockets.filter(pocket => pocket.id !== id))
	refresh('accounts')
}
