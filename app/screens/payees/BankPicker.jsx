import { useTranslation } from 'react-i18next'
import { useSearch } from '../../shell'
import { Choices, SearchField, Stack, Text } from '../../ui'

const MOST_SHOWN = 6

// Offered before she types: Azteca, BanCoppel, BBVA, Bienestar, Banamex and Spin.
const USUAL_CODES = ['127', '137', '012', '166', '002', '728']

const searchText = ({ name, otherNames }) => [name, ...otherNames].join(' ')

/** Chooses a bank by its code. A search finds a bank under its former names too. */
export const BankPicker = ({ items: banks, label, value, error, onChange }) => {
	const { t } = useTranslation()
	const { matches, field } = useSearch(banks, searchText)
	const unasked = banks.filter(({ code }) => (value ? code === value : USUAL_CODES.includes(code)))
	const shown = field.value.trim() ? matches : unasked
	const choose = code => {
		field.onChangeText('')
		onChange(code)
	}

	return (
		<Stack gap="sm">
			<SearchField
				hideLabel={false}
				label={label}
				placeholder={t('payees.findBank')}
				error={error}
				{...field}
			/>
			{shown.length > 0 && (
				<Choices
					hideLabel
					label={label}
					options={shown.slice(0, MOST_SHOWN).map(({ code, name }) => ({ value: code, label: name }))}
					value={value}
					onChange={choose}
				/>
			)}
			{(!shown.length || shown.length > MOST_SHOWN) && (
				<Text variant="small" tone="muted">
					{t(shown.length ? 'payees.moreBanks' : 'common.noMatches')}
				</Text>
			)}
		</Stack>
	)
}
