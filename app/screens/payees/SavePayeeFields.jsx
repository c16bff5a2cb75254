import { useTranslation } from 'react-i18next'
import { parseAlias } from '../../../rules/text'
import { asIs } from '../../shell'
import { Checkbox, Stack, TextField } from '../../ui'

/** The `useForm` fields that `SavePayeeFields` edits. `alias` reads as undefined unless she ticks the box. */
export const SAVE_PAYEE_FIELDS = { save: asIs, alias: (text, { save }) => (save ? parseAlias(text) : {}) }

/** The offer to save a typed recipient once it is paid. */
export const SavePayeeFields = ({ form, label }) => {
	const { t } = useTranslation()
	return (
		<Stack gap="sm">
			<Checkbox label={label} {...form.choice('save')} value={Boolean(form.values.save)} />
			{Boolean(form.values.save) && (
				<TextField label={t('payees.alias')} autoCapitalize="words" {...form.text('alias')} />
			)}
		</Stack>
	)
}
