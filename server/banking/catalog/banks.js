import { clabe } from 'clabe-validator'

// The banks that issue most debit cards, by their code on the interbank network.
const CARD_ISSUERS = [2, 12, 14, 21, 30, 36, 42, 44, 58, 62, 72, 127, 130, 137, 138, 166, 167, 638, 722, 728]

/** The name of the bank that an interbank key belongs to, or null if its code is new to us. */
export const bankNameOfKey = key => clabe.banksMap[Number(key.slice(0, 3))]?.tag ?? null

/** The banks to choose from for a card or a payroll account. */
export const BANKS = CARD_ISSUERS.map(code => ({
	code: String(code).padStart(3, '0'),
	name: clabe.banksMap[code].tag,
}))
