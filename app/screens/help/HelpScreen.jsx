import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { toast } from 'sonner-native'
import { HELP_TOPICS } from '../../../rules/help'
import { formatPhone } from '../../../rules/phone'
import { config } from '../../config'
import { dial } from '../../device/phoneApps'
import { formatTime } from '../../i18n/dates'
import { useOnline } from '../../session/connectivity'
import { useSession } from '../../session/session'
import { Page } from '../../shell'
import { Button, Card, Chips, Fact, IconDisc, Inline, Notice, Stack, Text } from '../../ui'
import { askForCallback } from './askForCallback'
import { OpenCallback } from './OpenCallback'
import { PastCallbacks } from './PastCallbacks'
import { STAGE_LOOKS } from './stages'
import { noteAttempt, useCallbackStatus } from './useCallbackStatus'

const CLOSELY = { pollMs: 10_000, tickMs: 1000 }
const NUMBERS = {
	line: formatPhone(config.advisorLine),
	code: config.smsShortCode,
	keyword: config.helpKeyword,
}

const ThePromise = ({ hasToken }) => {
	const { t } = useTranslation()
	return (
		<Stack gap="sm" center>
			<IconDisc name="headset" size={56} />
			<Text role="heading" aria-level={2} variant="heading" align="center">
				{t('help.promise')}
			</Text>
			<Text variant="small" tone="muted" align="center">
				{t(hasToken ? 'help.promiseHint' : 'help.signedOutHint')}
			</Text>
		</Stack>
	)
}

const Doubt = ({ doubt }) => {
	const { t } = useTranslation()
	return (
		<Notice
			{...(doubt === 'drafted' ? { icon: 'comment-sms' } : { tone: 'warning' })}
			title={t(`help.doubt.${doubt}.title`)}
			message={t(`help.doubt.${doubt}.message`, NUMBERS)}
		/>
	)
}

const Ended = ({ request, stage }) => {
	const { t } = useTranslation()
	return (
		<Notice
			{...STAGE_LOOKS[stage]}
			title={t(`help.ended.${stage}`, { time: formatTime(request.endedAt) })}
			message={t('help.askAgain')}
		/>
	)
}

const Actions = ({ callFirst, request }) => {
	const { t } = useTranslation()
	const call = async () => {
		if (!(await dial(config.advisorLine))) toast.error(t('help.cannotDial', NUMBERS))
	}
	const buttons = [
		{ key: 'request', ...request, style: styles.wide },
		{ key: 'call', label: t('help.call'), icon: 'phone', onPress: call, style: styles.narrow },
	]
	return (
		<Inline wrap>
			{(callFirst ? buttons.reverse() : buttons).map(({ key, ...button }, at) => (
				<Button key={key} kind={at ? 'secondary' : 'primary'} {...button} />
			))}
		</Inline>
	)
}

/** Reaches a person, from any state of the session. Takes the route params `{operationId?, topic?}`. */
export const HelpScreen = ({ route }) => {
	const { t } = useTranslation()
	const { query, hasToken, now, doubt, request, stage } = useCallbackStatus(CLOSELY)
	const reachable = useOnline() && hasToken
	const discreet = useSession(session => session.status !== 'open' || Boolean(session.lockout))
	const [topic, setTopic] = useState(route.params?.topic)
	const operationId = route.params?.operationId
	const isOpen = request?.status === 'open'
	const inAppOnly = reachable && doubt === 'missing'

	const asking = useMutation({
		// Once it is late, a text is worth sending too: it flags the request at the desk.
		mutationFn: () =>
			askForCallback({
				reachable,
				inAppOnly,
				knownOpen: isOpen && stage !== 'late',
				about: { topic, operationId },
			}),
		onSuccess: outcome => {
			noteAttempt(outcome === 'opened' || outcome === 'joined' ? null : outcome)
			if (outcome === 'joined') toast(t('help.alreadyOpen'))
			if (outcome === 'opened') setTopic(route.params?.topic)
		},
	})
	const requestButton = {
		label: t(inAppOnly ? 'help.requestInApp' : 'help.request'),
		busy: asking.isPending,
		onPress: asking.mutate,
	}

	return (
		<Page
			title={t('tabs.help')}
			query={isOpen ? query : undefined}
			footer={<Actions callFirst={stage === 'late'} request={requestButton} />}
		>
			{doubt && <Doubt doubt={doubt} />}
			{request && !isOpen && <Ended request={request} stage={stage} />}
			{operationId && reachable && !(isOpen && request.operationId === operationId) && (
				<Notice icon="receipt" message={t('help.willAttach')} />
			)}
			{isOpen ? (
				<OpenCallback request={request} stage={stage} now={now} discreet={discreet} />
			) : (
				!doubt && <ThePromise hasToken={hasToken} />
			)}
			{!isOpen && reachable && !operationId && (
				<Chips
					label={t('help.topic')}
					options={HELP_TOPICS.map(value => ({ value, label: t(`help.topics.${value}`) }))}
					value={topic}
					onChange={value => setTopic(value === topic ? undefined : value)}
				/>
			)}
			<Stack gap="sm">
				<Notice icon="shield-halved" message={t('help.neverAsks')} />
				<Card>
					<Fact label={t('help.line')} value={NUMBERS.line} />
					<Fact label={t('help.bySms')} value={t('help.keywordTo', NUMBERS)} />
				</Card>
			</Stack>
			{!discreet && <PastCallbacks />}
		</Page>
	)
}

const styles = StyleSheet.create({
	wide: { flexGrow: 3, maxWidth: '100%' },
	narrow: { flexGrow: 1, maxWidth: '100%' },
})
