import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { formatPesos } from '../../../rules/money'
import { closePocket, pocketsQuery } from '../../api/pockets'
import { useMoneyActions } from '../../payments'
import { ROUTES } from '../../routes'
import { ask, ErrorNotice, Page, WriteButton } from '../../shell'
import { Card, HeroAmount } from '../../ui'
import { hasTarget, PocketProgress } from './PocketProgress'

export const PocketScreen = ({ navigation, route }) => {
	const { t } = useTranslation()
	const { pocketId } = route.params
	const query = useQuery(pocketsQuery)
	const pocket = query.data?.find(({ id }) => id === pocketId)
	const { start } = useMoneyActions()

	const close = useMutation({
		mutationFn: () => closePocket(pocketId),
		onSuccess: () => toast.success(t('pockets.closed')),
	})
	// It leaves the list when it closes, whether or not the answer to closing arrived.
	useEffect(() => void (!pocket && navigation.popTo(ROUTES.POCKETS)), [pocket, navigation])
	if (!pocket) return <Page title={t('actions.pockets')} />

	const confirmClose = async () => {
		const message = pocket.balanceCents
			? t('pockets.closeMessage', { amount: formatPesos(pocket.balanceCents) })
			: undefined
		if (
			await ask({
				title: t('pockets.closeTitle', { name: pocket.name }),
				message,
				yes: t('pockets.close'),
				danger: true,
			})
		)
			close.mutate()
	}
	const move = direction => () => start(ROUTES.POCKET_MOVE, { pocket, direction })

	const footer = (
		<>
			<WriteButton icon="arrow-down" label={t('pockets.move.in')} onPress={move('in')} />
			<WriteButton
				kind="secondary"
				icon="arrow-up"
				label={t('pockets.move.out')}
				disabled={!pocket.balanceCents}
				onPress={move('out')}
			/>
		</>
	)

	return (
		<Page title={pocket.name} query={query} footer={footer}>
			<HeroAmount label={t('pockets.balance')} cents={pocket.balanceCents} />
			{hasTarget(pocket) && (
				<Card>
					<PocketProgress pocket={pocket} />
				</Card>
			)}
			<ErrorNotice error={close.error} />
			<WriteButton kind="plain" label={t('pockets.close')} busy={close.isPending} onPress={confirmClose} />
		</Page>
	)
}
