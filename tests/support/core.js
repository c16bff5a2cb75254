import { EXAMPLE_CORE } from '../../server/modes/sandbox/examples/staff.js'
import { bodyOf, httpClient } from './client.js'

/** A core system, by default the sandbox's. `create` posts under a new key, unless the body brings its own. */
export const coreClient = (url, secret = EXAMPLE_CORE.secret) => {
	const http = httpClient(`${url}/core`, secret)
	return {
		...http,
		create: (path, body) => http.post(path, { idempotencyKey: crypto.randomUUID(), ...body }),
	}
}

/** Follows the journal, and keeps what a core system would: the `entries` and each account's balance. */
export const createJournalReader = () => {
	const reader = {
		entries: [],
		balances: {},
		cursor: '',

		/** Reads one page, and resolves to how many entries it had. */
		readPage: async (core, limit = 1000) => {
			const { items, cursor } = bodyOf(await core.get(`/journal?after=${reader.cursor}&limit=${limit}`))
			for (const { debitAccount, creditAccount, amountCents } of items) {
				reader.balances[debitAccount] = (reader.balances[debitAccount] ?? 0) - amountCents
				reader.balances[creditAccount] = (reader.balances[creditAccount] ?? 0) + amountCents
			}
			reader.entries.push(...items)
			reader.cursor = cursor
			return items.length
		},

		catchUp: async (core, limit) => {
			while (await reader.readPage(core, limit));
		},

		/** The ids of the accounts in `db` whose balance is not the one that the journal gave. */
		wrongBalances: async db => {
			const accounts = await db.selectFrom('accounts').select(['id', 'balanceCents']).execute()
			return accounts
				.filter(({ id, balanceCents }) => balanceCents !== (reader.balances[id] ?? 0))
				.map(({ id }) => id)
		},
	}
	return reader
}
