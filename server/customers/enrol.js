import { hashPin, randomDigits } from '../auth/secrets.js'
import { insertWithRandomNumber } from '../db/randomNumber.js'
import { Refusal } from '../http/refusal.js'

/** Registers a customer's identity. Without a `pin`, she chooses one with an activation code. */
export const enrolCustomer = async (
	bank,
	books,
	{ id = crypto.randomUUID(), name, phone, email, address, pin },
) => {
	const pinHash = pin && (await hashPin(bank.config, pin))
	return insertWithRandomNumber(books.db, 'customers', async () => {
		const holder = await books.db
			.selectFrom('customers')
			.select('id')
			.where('phone', '=', phone)
			.executeTakeFirst()
		if (holder)
			throw new Refusal(409, 'phone_taken', 'This number belongs to another customer', { field: 'phone' })
		return { id, customerNumber: randomDigits(8), name, phone, email, address, pinHash, createdAt: books.now }
	})
}

/** First name and an initial: enough to recognise her, and too little to harvest. */
export const shortName = name => {
	const [first, second] = name.split(' ')
	return second ? `${first} ${[...second][0]}.` : first
}
