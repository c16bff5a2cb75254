import uniqBy from 'lodash/uniqBy'
import Contacts from 'react-native-contacts'
import { askPermission } from './permissions'

// Only Android gives a display name.
const nameOf = ({ displayName, givenName, familyName, company }) =>
	displayName || [givenName, familyName].filter(Boolean).join(' ') || company

const entriesOf = contact => {
	// Android lists a number again for each account, such as a messenger's, that syncs the contact.
	const numbers = uniqBy(contact.phoneNumbers, ({ number }) => number.replace(/\D/g, ''))
	return numbers.map(({ number }, index) => ({
		id: `${contact.recordID}:${index}`,
		name: nameOf(contact) || number,
		phone: number,
	}))
}

/**
 * The address book as `{contacts: [{id, name, phone}]}`, one entry per number and each as it is stored,
 * or `{problem}`: `denied` or `unavailable`. It may prompt.
 */
export const readContacts = async () => {
	const problem = await askPermission('contacts')
	if (problem) return { problem }
	try {
		return { contacts: (await Contacts.getAllWithoutPhotos()).flatMap(entriesOf) }
	} catch {
		return { problem: 'unavailable' }
	}
}
