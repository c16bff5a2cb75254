import { act, isSignedIn, readQueue, signOut } from './api.js'
import { queueView } from './queueView.js'
import { tickCountdowns } from './requestCard.js'
import { signInView } from './signInView.js'
import { errorMessage, LANGUAGE, t } from './strings.js'

const POLL_MS = 3000

const showSignIn = error => {
	document.title = t('title')
	document.body.replaceChildren(...signInView({ error, onSignedIn: showDesk }))
}

const showDesk = () => {
	let timer
	let latestRead = 0

	const leave = error => {
		latestRead++
		clearTimeout(timer)
		showSignIn(error)
	}

	// Only the latest read is shown, so a slow poll cannot undo what an action has just changed.
	const refresh = async () => {
		clearTimeout(timer)
		const read = ++latestRead
		const { queue, error } = await readQueue().then(
			queue => ({ queue }),
			error => ({ error }),
		)
		if (read !== latestRead) return
		if (!isSignedIn()) return leave(error)
		timer = setTimeout(refresh, POLL_MS)
		view.warn(error ? t('stale') : '')
		if (queue) view.show(queue)
	}

	const view = queueView({
		onAction: async (request, action) => {
			view.complain('')
			await act(request, action).catch(error => view.complain(`${request.reference}: ${errorMessage(error)}`))
			await refresh()
		},
		onSignOut: () => {
			signOut()
			leave()
		},
	})
	document.body.replaceChildren(...view.elements)
	refresh()
}

document.documentElement.lang = LANGUAGE
setInterval(tickCountdowns, 1000)
if (isSignedIn()) showDesk()
else showSignIn()
