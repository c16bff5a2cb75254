import { useQuery } from '@tanstack/react-query'
import uniqBy from 'lodash/uniqBy'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { sortByName } from '../../../rules/order'
import { formatPhone, parsePhone } from '../../../rules/phone'
import { readContacts } from '../../device/contacts'
import { ROUTES } from '../../routes'
import { Loaded, Page, useSearch } from '../../shell'
import { EmptyState, List, Row, SearchField } from '../../ui'

const NONE = []
const searchText = ({ name, phone }) => `${name} ${phone}`

// Only Mexican numbers can be topped up. The contacts stay on the phone, and in memory only while shown.
const contactsQuery = {
	queryKey: ['contacts'],
	queryFn: async () => {
		const { contacts = NONE, problem } = await readContacts()
		const mexican = contacts
			.map(contact => ({ ...contact, phone: parsePhone(contact.phone).value }))
			.filter(({ phone }) => phone)
		return { problem, contacts: sortByName(uniqBy(mexican, searchText), 'name') }
	},
	networkMode: 'always',
	// The permission prompt takes the app out of focus, and must not cause another.
	staleTime: Infinity,
	gcTime: 0,
}

export const ContactsScreen = ({ navigation }) => {
	const { t } = useTranslation()
	const query = useQuery(contactsQuery)
	const { contacts = NONE, problem = 'none' } = query.data ?? {}
	const { matches, field } = useSearch(contacts, searchText)
	const nothing = contacts.length
		? { title: t('common.noMatches') }
		: { title: t(`airtime.noContacts.${problem}`), message: t('airtime.typeInstead') }

	const row = useCallback(
		({ name, phone }) => (
			<Row
				icon="user"
				title={name || formatPhone(phone)}
				detail={name && formatPhone(phone)}
				onPress={() => navigation.replace(ROUTES.AIRTIME_AMOUNT, { phone, name })}
			/>
		),
		[navigation],
	)

	return (
		<Page list title={t('airtime.contacts')}>
			<List
				header={contacts.length > 0 ? <SearchField label={t('common.search')} {...field} /> : undefined}
				sections={[{ items: matches, row }]}
				empty={<Loaded query={query}>{() => <EmptyState icon="address-book" {...nothing} />}</Loaded>}
			/>
		</Page>
	)
}
