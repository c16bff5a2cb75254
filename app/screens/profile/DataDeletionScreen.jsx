import { useMutation, useQuery } from '@tanstack/react-query'
import sumBy from 'lodash/sumBy'
import { useTranslation } from 'react-i18next'
import { accountsQuery } from '../../api/accounts'
import { errorMessage } from '../../i18n/errors'
import { askForDeletion } from '../../session/profile'
import { ask, ErrorNotice, Loaded, Page, useBalanceFormat, useOpenHelp, WriteButton } from '../../shell'
import { Button, Notice, Stack, Text } from '../../ui'

// The posted balance, since money in pockets is hers too.
const savingsIn = accounts =>
	sumBy(
		accounts.filter(({ type }) => type === 'savings'),
		'balanceCents',
	)

const Refused = ({ error }) => {
	const { t } = useTranslation()
	const openHelp = useOpenHelp()
	return (
		<Page
			title={t('deletion.title')}
			footer={<Button kind="secondary" icon="headset" label={t('common.getHelp')} onPress={openHelp} />}
		>
			<Notice tone="danger" title={t('deletion.refused')} message={errorMessage(error)} />
		</Page>
	)
}

export const DataDeletionScreen = () => {
	const { t } = useTranslation()
	const query = useQuery(accountsQuery)
	const deletion = useMutation({ mutationFn: askForDeletion })
	const formatBalance = useBalanceFormat()
	const savingsCents = savingsIn(query.data ?? [])
	const warning = savingsCents > 0 && t('deletion.savingsLeft', { amount: formatBalance(savingsCents) })

	const confirm = async () => {
		const question = {
			title: t('deletion.confirmTitle'),
			message: warning || t('deletion.signsOut'),
			yes: t('deletion.confirmYes'),
			danger: true,
		}
		if (await ask(question)) deletion.mutate()
	}

	const footer = query.data && (
		<>
			<ErrorNotice error={deletion.error} />
			<WriteButton kind="danger" label={t('profile.deletion')} busy={deletion.isPending} onPress={confirm} />
		</>
	)

	if (deletion.error?.code === 'loan_outstanding') return <Refused error={deletion.error} />

	return (
		<Page title={t('deletion.title')} query={query} footer={footer}>
			<Loaded query={query}>
				{() => (
					<Stack>
						<Text>{t('deletion.intro')}</Text>
						<Text tone="muted">{t('deletion.loanRule')}</Text>
						<Text tone="muted">{t('deletion.signsOut')}</Text>
						{warning && <Notice tone="warning" message={warning} />}
					</Stack>
				)}
			</Loaded>
		</Page>
	)
}
