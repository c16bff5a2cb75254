// A browser has no address book. This one is simulated, and its people are fictional.
const SIMULATED_CONTACTS = [
	['Mamá', '+52 1 55 5550 0171'],
	['Álvaro taxi', '(222) 555-0134'],
	['Doña Chelo', '044 55 5550 0192'],
	['Doña Chelo', '+52 771 555 0118'],
	['beto', '5555500146'],
	['Tío Ramón (Chicago)', '+1 312 555 0163'],
]

export const readContacts = async () => ({
	contacts: SIMULATED_CONTACTS.map(([name, phone], index) => ({ id: String(index), name, phone })),
})
