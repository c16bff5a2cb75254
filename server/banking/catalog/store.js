import sortBy from 'lodash/sortBy.js'
import { Refusal } from '../../platform/refusal.js'

/** Adds records to a catalogue table, replacing those with the same `key`. */
export const loadCatalog = (db, table, records, key = 'id') =>
	db
		.insertInto(table)
		// In one order, so that two loads at once cannot deadlock.
		.values(sortBy(records, key))
		.onConflict(conflict =>
			conflict
				.column(key)
				.doUpdateSet(row =>
					Object.fromEntries(Object.keys(records[0]).map(field => [field, row.ref(`excluded.${field}`)])),
				),
		)
		.execute()

export const unknownBiller = () =>
	new Refusal(422, 'unknown_biller', 'Choose a biller from the list', { field: 'billerId' })
export const unknownCarrier = () =>
	new Refusal(422, 'unknown_carrier', 'Choose a carrier from the list', { field: 'carrier' })

/** The record of a catalogue table with this id, or undefined. */
export const findInCatalog = (db, table, id = null) =>
	db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst()

export const readCatalog = (db, table) => db.selectFrom(table).selectAll().execute()

export const removeFromCatalog = (db, table, id) => db.deleteFrom(table).where('id', '=', id).execute()
