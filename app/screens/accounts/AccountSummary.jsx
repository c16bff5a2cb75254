import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { formatPesos } from '../../../rules/money'
import { copyText } from '../../device/clipboard'
import { Button, Card, Fact, HeroAmount, Stack, Text } from '../../ui'

// Bank, city, account and check digit. The key is never kept on the phone, so offline there is none to show.
const groupKey = key => key.replace(/(\d{3})(\d{3})(\d{11})(\d)/, '$1 $2 $3 $4')

const InterbankKey = ({ value }) => {
	const { t } = useTranslation()
	const [shown, setShown] = useState(false)
	const copy = () =>
		copyText(value).then(
			() => toast.success(t('accounts.keyCopied')),
			() => toast.error(t('errors.unexpected')),
		)

	if (!shown || !value)
		return (
			<Button
				kind="plain"
				icon="eye"
				label={t('accounts.showKey')}
				disabled={!value}
				onPress={() => setShown(true)}
			/>
		)
	return (
		<Stack gap="xs">
			<Fact label={t('accounts.key')} value={groupKey(value)} />
			<Text variant="small" tone="muted">
				{t('accounts.keyHint')}
			</Text>
			<Button kind="plain" icon="copy" label={t('accounts.copyKey')} onPress={copy} />
		</Stack>
	)
}

/** What is available, why that differs from the balance, and the numbers to be paid at. */
export const AccountSummary = ({ account }) => {
	const { t } = useTranslation()
	const { availableCents, balanceCents, pocketedCents, heldCents, status } = account
	return (
		<>
			<HeroAmount label={t('accounts.available')} cents={availableCents} />
			<Card>
				<Fact
					label={t('accounts.number')}
					value={account.maskedNumber}
					detail={status !== 'active' && t(`accounts.status.${status}`)}
				/>
				<Fact label={t('accounts.balance')} value={formatPesos(balanceCents)} />
				<Fact label={t('accounts.pocketed')} value={pocketedCents > 0 && formatPesos(pocketedCents)} />
				<Fact label={t('accounts.held')} value={heldCents > 0 && formatPesos(heldCents)} />
				<InterbankKey value={account.interbankKey} />
			</Card>
		</>
	)
}
