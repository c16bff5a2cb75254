import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { HELP_TOPICS } from '../../../rules/help'
import { useOnline } from '../../session/connectivity'
import { useSession } from '../../session/session'
import { lockoutLeftMs } from '../../session/unlock'
import { Page } from '../../shell'
import { Chips, Notice } from '../../ui'
import { askForCallback } from './askForCallback'
import { HelpActions } from './HelpActions'
import { CallbackPromise, AttemptNotice, EndedNotice, StandingAdvice } from './notices'
import { OpenCallback } from './OpenCallback'
import { PastCallbacks } from './PastCallbacks'
import { noteAttempt, useCallbackStatus } from './useCallbackStatus'

const CLOSELY = { pollMs: 10_000, tickMs: 1000 }

/** Reaches a person, from any state of the session. Takes the route params `{operationId?, topic?}`. */
export const GetHelpScreen = ({ route: { params = {} } }) => {
	const { t } = useTranslation()
	const { query, hasToken, now, attempt, request, stage } = useCallbackStatus(CLOSELY)
	const reachable = useOnline() && hasToken
	const discreet = useSession(session => session.status !== 'open' || lockoutLeftMs(session.lockout) > 0)
	const [topic, setTopic] = useState(params.topic)
	const { operationId } = params

	const isOpen = request?.status === 'open'
	// A late request does not count: a text is then worth sending, since it flags the request at the desk.
	const knownOpen = isOpen && stage !== 'late'
	const inAppOnly = reachable && attempt === 'missing'
	const canAttach = reachable && operationId && !(isOpen && request.operationId === operationId)

	const asking = useMutation({
		mutationFn: () => askForCallback({ reachable, knownOpen, inAppOnly, about: { topic, operationId } }),
		onSuccess: outcome => {
			noteAttempt(outcome)
			if (outcome === 'joined') toast(t('help.alreadyOpen'))
			if (outcome === 'opened') setTopic(params.topic)
		},
	})
	const actions = (
		<HelpActions
			lead={stage === 'late' ? 'call' : (!isOpen || canAttach) && 'request'}
			request={{
				label: t(inAppOnly ? 'help.requestInApp' : 'help.request'),
				busy: asking.isPending,
				onPress: asking.mutate,
			}}
		/>
	)

	// The usual banner says to try again when online, but a callback can be asked for with no data.
	return (
		<Page
			scrollToTopOn={[stage, attempt, asking.submittedAt].join()}
			title={t('tabs.help')}
			footer={actions}
			{...(isOpen ? { query } : { banner: null })}
		>
			{attempt && <AttemptNotice attempt={attempt} />}
			{request && !isOpen && <EndedNotice request={request} stage={stage} />}
			{canAttach && <Notice icon="receipt" message={t('help.willAttach')} />}
			{isOpen && <OpenCallback request={request} stage={stage} now={now} discreet={discreet} />}
			{!isOpen && !attempt && (
				<CallbackPromise way={reachable ? 'online' : hasToken ? 'offline' : 'signedOut'} />
			)}
			{!isOpen && reachable && !operationId && (
				<Chips
					label={t('help.topic')}
					options={HELP_TOPICS.map(value => ({ value, label: t(`help.topics.${value}`) }))}
					value={topic}
					onChange={value => setTopic(value === topic ? undefined : value)}
				/>
			)}
			<StandingAdvice />
			{!discreet && <PastCallbacks />}
		</Page>
	)
}
