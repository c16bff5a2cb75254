import { CompiledQuery } from 'kysely'
import snakeCase from 'lodash/snakeCase.js'

const statements = new Map()

/** `{name, isUnread}` of the prepared statement with this text, or undefined. */
export const findPrepared = text => statements.get(text)

/**
 * Makes `(db, ...values) → rows` for a statement of the write path. It is built once, and each
 * connection parses and plans it once. Name its columns with `columnList`: a kept `select *` would
 * fail once a migration added a column.
 *
 * `isUnread` is for a statement in a transaction whose rows nobody reads. It may then travel with
 * the next statement, usually the commit, which fails if it does.
 */
export const prepared = (text, { isUnread = false } = {}) => {
	if (!statements.has(text)) statements.set(text, { name: `s${statements.size}`, isUnread })
	return async (db, ...values) =>
		(await db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values))).rows
}

/** A select list that gives each column the name of its record field. */
export const columnList = fields => fields.map(field => `${snakeCase(field)} as "${field}"`).join(', ')
