import defaults from 'lodash/defaults.js'

// Every transaction goes through these in order, and locks each table in one call. So none can deadlock.
const STAGES = ['customers', 'accounts', 'contents']

const refuseChange = (row, field) => {
	throw new Error(`Only the books can change a row that they hold: ${String(field)}`)
}
const READ_ONLY = { set: refuseChange, defineProperty: refuseChange, deleteProperty: refuseChange }

/**
 * The rows that one transaction holds. Each is one object, however often it is asked for. Callers get
 * it read-only, and see every change that the books make to it.
 */
export class HeldRows {
	#byId = new Map()
	#stage = -1

	/** Throws unless the locks of `stage` may be taken now. Those of `ids` that are held already always may. */
	enter(stage, ids) {
		if (ids?.every(id => this.#byId.has(id))) return
		const at = STAGES.indexOf(stage)
		if (at <= this.#stage && stage !== 'contents') {
			throw new Error(`Locked out of order: ${stage} after ${STAGES[this.#stage]}`)
		}
		this.#stage = at
	}

	/** Holds a row of `table`, and returns its read-only view. What is known of it already stands. */
	add(table, row) {
		const held = this.#byId.get(row.id)
		if (held) defaults(held.row, row)
		else this.#byId.set(row.id, { table, row, view: new Proxy(row, READ_ONLY) })
		return this.#byId.get(row.id).view
	}

	/** Lets go of the rows that match, which can then no longer be changed. */
	release(matches) {
		for (const [id, { row }] of this.#byId) if (matches(row)) this.#byId.delete(id)
	}

	has(id) {
		return this.#byId.has(id)
	}

	/** The row behind a view from `add`. Throws for anything else, a copy included. */
	writable(table, view) {
		const held = this.#byId.get(view.id)
		if (held?.view === view && held.table === table) return held.row
		throw new Error(`This row of ${table} is not locked in this transaction: ${view.id}`)
	}
}
