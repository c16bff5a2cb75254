import { foldText } from '../../../rules/text.js'
import { readCatalog } from './store.js'

const bankWithCode = (db, code) =>
	db.selectFrom('banks').selectAll().where('code', '=', code).executeTakeFirst()

/** `{code, name}` of the bank that an interbank key belongs to. The name is null if the code is new to us. */
export const bankOfKey = async (db, interbankKey) => {
	const code = interbankKey.slice(0, 3)
	return (await bankWithCode(db, code)) ?? { code, name: null }
}

/** The bank with this code, or else with this name or a former one, ignoring case and accents. */
export const findBank = async (db, { bankCode, bankName }) => {
	if (bankCode) return bankWithCode(db, bankCode)
	const banks = await readCatalog(db, 'banks')
	const isWanted = name => foldText(name) === foldText(bankName ?? '')
	return banks.find(({ name }) => isWanted(name)) ?? banks.find(({ otherNames }) => otherNames.some(isWanted))
}
