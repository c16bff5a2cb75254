import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { callbackStage, keywordLanguage } from './help.js'

describe('the help keyword', () => {
	// prettier-ignore
	const cases = [
		['AYUDA', true], [' ayuda ', true], ['Ayuda por favor', true], ['¡Ayúda!', true], ['help', true],
		['"AYUDA"', true], ['ayuda,me robaron', true], ['Ayu\u0301da', true], ['\u200eHELP\nme', true],
		['🙏 ayuda', true], ['ＡＹＵＤＡ', true],
		['', false], ['gracias', false], ['no necesito ayuda', false], ['ayudante', false], ['helpful', false],
		['!!!', false], ['constructor', false],
	]
	for (const [text, expected] of cases) {
		test(JSON.stringify(text), () => assert.equal(Boolean(keywordLanguage(text)), expected))
	}
})

test('a callback is late only after its due time, and only while it is open', () => {
	const dueBy = '2027-01-06T17:00:00.000Z'
	const stage = (request, ms) => callbackStage({ status: 'open', dueBy, ...request }, Date.parse(dueBy) + ms)
	assert.equal(stage({}, 0), 'waiting')
	assert.equal(stage({}, 1), 'late')
	assert.equal(stage({ lastTriedAt: dueBy }, 0), 'tried')
	assert.equal(stage({ lastTriedAt: dueBy }, 1), 'late')
	assert.equal(stage({ status: 'contacted' }, 1), 'contacted')
	assert.equal(stage({ status: 'closed' }, 1), 'closed')
	assert.equal(stage({ status: 'closed', cancelled: true }, 1), 'cancelled')
})
