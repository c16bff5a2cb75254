import { signIn } from './api.js'
import { h } from './dom.js'
import { errorMessage, t } from './strings.js'

const field = (name, properties) =>
	h('label', {}, t(name), h('input', { name, required: true, ...properties }))

/** The sign-in form. `error` is why the advisor is seeing it again. */
export const signInView = ({ error, onSignedIn }) => {
	const alert = h('p.alert', { role: 'alert' }, error && errorMessage(error))
	const onsubmit = event => {
		event.preventDefault()
		signIn(Object.fromEntries(new FormData(event.target))).then(
			onSignedIn,
			failure => (alert.textContent = errorMessage(failure)),
		)
	}
	return [
		h(
			'main.sign-in',
			{},
			h('h1', {}, t('title')),
			h('p.muted', {}, t('signInHint')),
			h(
				'form',
				{ onsubmit },
				field('username', { autocomplete: 'username', autocapitalize: 'none', autofocus: true }),
				field('password', { autocomplete: 'current-password', type: 'password' }),
				alert,
				h('button.primary', {}, t('signIn')),
			),
		),
	]
}
