/** A statement waited too long for a row or for its turn, and PostgreSQL undid its transaction. */
export class DatabaseBusy extends Error {
	name = 'DatabaseBusy'
}

/** The database cannot be reached, or cannot write. A commit that was under way may have been made. */
export class DatabaseAway extends Error {
	name = 'DatabaseAway'
}

export const DISK_FULL = '53100'

// https://www.postgresql.org/docs/current/errcodes-appendix.html
// A lock timeout or a statement timeout.
const BUSY = /^(55P03|57014)$/
// A lost connection, a lack of disk or memory, a shutdown, a standby, or a transaction left idle.
const AWAY = /^(08(?!P01)|53|57P|25006|25P03)/

const wrap = (Kind, cause) =>
	Object.assign(new Kind(cause.message || cause.code, { cause }), { code: cause.code })

/** The error for a connection that could not be had, or that broke. */
export const connectionFailure = cause => wrap(DatabaseAway, cause)

/** A statement's error as `DatabaseBusy` or `DatabaseAway` if it is one, and otherwise as it is. */
export const statementFailure = error => {
	if (BUSY.test(error.code)) return wrap(DatabaseBusy, error)
	return AWAY.test(error.code) ? wrap(DatabaseAway, error) : error
}
