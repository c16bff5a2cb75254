import { Component } from 'react'
import { formatPhone } from '../../rules/phone'
import { config } from '../config'
import { i18n } from '../i18n'
import { Button, EmptyState, Screen } from '../ui'

/** In place of a blank screen after a crash: the advisor line, and a way to start over. */
export class CrashGuard extends Component {
	state = { crashed: false }

	static getDerivedStateFromError = () => ({ crashed: true })

	render() {
		if (!this.state.crashed) return this.props.children
		return (
			<Screen
				footer={
					<Button label={i18n.t('common.tryAgain')} onPress={() => this.setState({ crashed: false })} />
				}
			>
				<EmptyState
					icon="triangle-exclamation"
					tone="warning"
					title={i18n.t('common.crashTitle')}
					message={i18n.t('common.crashMessage', { line: formatPhone(config.advisorLine) })}
				/>
			</Screen>
		)
	}
}
