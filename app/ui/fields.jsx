import { Icon, Text, TextField } from './primitives'

/** A field for pesos. Read it with `parseAmount`. */
export const AmountField = props => (
	<TextField
		variant="title"
		inputMode="decimal"
		placeholder="0.00"
		before={
			<Text variant="title" tone="muted" aria-hidden>
				$
			</Text>
		}
		{...props}
	/>
)

/** A field that narrows a list as she types. */
export const SearchField = ({ label, ...props }) => (
	<TextField
		hideLabel
		label={label}
		placeholder={label}
		inputMode="search"
		autoCapitalize="none"
		before={<Icon name="magnifying-glass" tone="muted" size={16} />}
		{...props}
	/>
)
