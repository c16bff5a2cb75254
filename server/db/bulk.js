import { sql } from 'kysely'
import snakeCase from 'lodash/snakeCase.js'

// Rows travel as one JSON parameter, so a statement's text is the same for one row or hundreds.
// `columns` maps each record field to its SQL type.

const recordset = columns => {
	const fields = Object.keys(columns)
	const shape = sql.raw(fields.map(field => `"${field}" ${columns[field]}`).join(', '))
	const pick = record => {
		const row = {}
		for (const field of fields) row[field] = record[field]
		return row
	}
	return records => sql`json_to_recordset(${JSON.stringify(records.map(pick))}) as r(${shape})`
}

/** Makes a function from records to the statement that inserts them. */
export const bulkInsert = (table, columns) => {
	const head = sql.raw(`insert into ${table} (${Object.keys(columns).map(snakeCase).join(', ')})`)
	const rows = recordset(columns)
	return records => sql`${head} select * from ${rows(records)}`
}

/** Makes a function from records to the statement that updates them by id. */
export const bulkUpdate = (table, columns) => {
	const sets = Object.keys(columns).map(field => `${snakeCase(field)} = r."${field}"`)
	const head = sql.raw(`update ${table} t set ${sets.join(', ')}`)
	const rows = recordset({ id: 'uuid', ...columns })
	return records =>
		sql`${head} from ${rows(records)} where t.id = r.id and t.id = any(${records.map(({ id }) => id)})`
}

/** Runs statements that touch different rows in one round trip. */
export const runTogether = (db, statements) =>
	sql`with ${sql.join(statements.map((statement, at) => sql`${sql.raw(`s${at}`)} as (${statement})`))} select 1`.execute(
		db,
	)
