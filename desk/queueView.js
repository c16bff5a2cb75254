import { h, keyedList, setText } from './dom.js'
import { requestCard, tickCountdowns } from './requestCard.js'
import { t } from './strings.js'

const LISTS = ['callbacks', 'deletions', 'ended']

const flagged = flag => queue => queue.callbacks.items.filter(request => request.flag === flag).length

const FIGURES = {
	waiting: queue => queue.callbacks.total,
	urgent: flagged('urgent'),
	late: flagged('late'),
	share: ({ today: { inTime, late } }) => {
		const all = inTime + late
		return all ? t('share', { percent: Math.floor((100 * inTime) / all), inTime, all }) : '–'
	},
}

/**
 * The desk of a signed-in advisor: its `elements`, `show(queue)` to bring them up to date, and two
 * messages: `warn` for a list that may be out of date, and `complain` for an action that failed.
 */
export const queueView = ({ onAction, onSignOut }) => {
	let [current, queue] = [LISTS[0]]
	const advisor = h('span.muted')
	const [warning, complaint] = ['p.alert', 'p.alert'].map(selector => h(selector, { role: 'alert' }))
	const list = h('ul.requests', { tabIndex: -1 })
	const footnote = h('p.footnote')
	const showRequests = keyedList(list, request => requestCard(request, onAction))
	const figures = Object.keys(FIGURES).map(name => ({ name, value: h('dd') }))
	const tabs = LISTS.map(name => ({
		name,
		button: h('button', { onclick: () => choose(name) }, t(`list.${name}`)),
	}))

	const show = latest => {
		queue = latest
		const { items, total } = queue[current]
		document.title = queue.callbacks.total ? `(${queue.callbacks.total}) ${t('title')}` : t('title')
		setText(advisor, queue.advisor.name)
		for (const { name, value } of figures) setText(value, String(FIGURES[name](queue)))
		for (const { name, button } of tabs) {
			button.ariaPressed = name === current
			if (name !== 'ended') setText(button, `${t(`list.${name}`)} (${queue[name].total})`)
		}
		showRequests(items)
		const more = total > items.length ? t('more', { count: total - items.length }) : t('neverAsk')
		setText(footnote, total ? more : t(`empty.${current}`))
		tickCountdowns()
	}

	const choose = name => {
		current = name
		setText(complaint, '')
		if (queue) show(queue)
	}

	return {
		show,
		warn: message => setText(warning, message),
		complain: message => setText(complaint, message),
		elements: [
			h('header', {}, h('h1', {}, t('title')), advisor, h('button', { onclick: onSignOut }, t('signOut'))),
			h(
				'main',
				{},
				h(
					'dl.figures',
					{},
					figures.map(({ name, value }) => h('div', {}, h('dt', {}, t(`figure.${name}`)), value)),
				),
				h(
					'nav',
					{},
					tabs.map(({ button }) => button),
				),
				list,
				footnote,
				h('div.alerts', {}, warning, complaint),
			),
		],
	}
}
