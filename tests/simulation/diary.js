import { INVARIANTS } from './invariants.js'

/**
 * What the customers meant, did and were told, kept apart from both the app and the bank. An intent is
 * known by the label in its concept, never by its key, since keys are what is being tested.
 */
export const createDiary = () => {
	const entries = new Map()
	const lastEntries = new Map()
	const postings = new Map()
	const breaches = []
	let moment = 0

	const entryOf = intent => entries.get(intent.payment.concept)
	const expect = (holds, invariant, detail) => void (holds || breaches.push({ invariant, detail }))

	const diary = {
		entries,
		breaches,
		expect,
		receipts: 0,

		/** She reaches the review. Gives the intent for the payer. */
		intend: (person, key, draft) => {
			const label = `P${entries.size + 1}`
			const payment = { ...draft, concept: label }
			entries.set(label, { label, person, payment, confirms: 0, sends: 0, shown: [], reports: new Set() })
			lastEntries.set(person, entries.get(label))
			return { key, payment }
		},

		confirmed: intent => {
			const entry = entryOf(intent)
			entry.confirms++
			entry.confirmedAt = entry.owedWordSince = ++moment
		},

		lastIntentOf: person => lastEntries.get(person),

		/** Her screens go. No app can tell her of an attempt that this cut off before it left the phone. */
		screensGone: person => {
			const entry = lastEntries.get(person)
			if (entry && !(entry.sentAt > entry.confirmedAt)) entry.owedWordSince = entry.sentAt
		},

		/** A payment leaves the phone, whose keychain holds `record`. */
		sent: ({ concept, pin }, record) => {
			const entry = entries.get(concept)
			entry.firstSentOn ??= entry.confirmedAt
			entry.sentAt = ++moment
			const saved = JSON.parse(record)
			const isSaved = saved?.intent.payment.concept === concept && !record.includes(`"${pin}"`)
			expect(isSaved, INVARIANTS.savedFirst, concept)
			expect(++entry.sends <= entry.confirms, INVARIANTS.neverResends, concept)
		},

		/** She is shown that her attempt was turned away. A late copy of an earlier one could still charge her. */
		toldNotMade: intent => (entryOf(intent).toldNotMadeAt = ++moment),

		toldNotCharged: intent => {
			diary.toldNotMade(intent)
			entryOf(intent).toldNotCharged = true
		},

		sawOnHome: operation => {
			diary.shown(operation)
			entries.get(operation.concept).seenOnHome = operation.status
		},

		/** She sees a receipt. Gives whether it is her first for this intent. */
		toldCharged: (intent, operation) => {
			const entry = entryOf(intent)
			expect(operation.concept === entry.label, INVARIANTS.trueReceipt, entry.label)
			diary.shown(operation)
			if (entry.receiptAt) return false
			entry.receiptAt = ++moment
			diary.receipts++
			return true
		},

		/** The API shows an operation, as her receipt does when it follows one. */
		shown: ({ concept, id, status, amountCents, feeCents }) =>
			entries.get(concept).shown.push({ id, status, amountCents, feeCents }),

		/** The back office has moved her money. */
		posted: (person, posting) => postings.set(person, [...diary.postingsOf(person), posting]),

		postingsOf: person => postings.get(person) ?? [],

		statusOf: label => entries.get(label).shown.at(-1)?.status,

		reported: (label, status) => entries.get(label).reports.add(status),
	}
	return diary
}
