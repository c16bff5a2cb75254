import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import get from 'lodash/get'
import { STRINGS } from '../../app/i18n/strings'
import { HELP_TOPICS } from '../../rules/help'
import { LOAN_STANDINGS } from '../../rules/loans'
import { OPERATION_STATUSES } from '../../rules/operations'
import { DESK_STRINGS } from '.'

const namedIn = (folder, pattern) => {
	const root = join(__dirname, folder)
	const files = readdirSync(root, { recursive: true }).filter(file => /(?<!\.test)\.jsx?$/.test(file))
	const source = files.map(file => readFileSync(join(root, file), 'utf8')).join('\n')
	return Array.from(source.matchAll(pattern), ([, name]) => name)
}

const missing = keys => keys.filter(key => !get(DESK_STRINGS, key) && !get(DESK_STRINGS, `${key}_other`))

test('every string that the desk names exists', () => {
	const named = namedIn('..', /(?<![\w.])t\(\s*'([\w.]+)'/g)
	expect(named.length).toBeGreaterThan(80)
	expect(missing(named)).toEqual([])
})

test('every status, standing, topic and refusal that the API gives has its words', () => {
	const refusals = namedIn('../../server/banking/desk', /Refusal\(\s*\d+,\s*'(\w+)'/g)
	expect(refusals.length).toBeGreaterThan(5)
	const sent = {
		errors: refusals,
		'payment.status': OPERATION_STATUSES,
		'customer.standings': LOAN_STANDINGS,
		'request.topics': HELP_TOPICS,
	}
	expect(
		missing(Object.entries(sent).flatMap(([group, names]) => names.map(name => `${group}.${name}`))),
	).toEqual([])
	expect(STRINGS.receipt.reasons).toHaveProperty('other')
})
