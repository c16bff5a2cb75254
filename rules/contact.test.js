import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseAddress, parseEmail } from './contact.js'

test('an e-mail is read as people type and paste it', () => {
	for (const typed of [
		'rosa.diaz@example.com',
		' Rosa.Diaz@Example.COM\n',
		'\u202arosa.diaz@example.com\u202c',
		'mailto:rosa.diaz@example.com',
		'Rosa Díaz <rosa.diaz@example.com>',
	])
		assert.deepEqual(parseEmail(typed), { value: 'rosa.diaz@example.com' })
	assert.equal(parseEmail("o'neil+banco@correo.com.mx").value, "o'neil+banco@correo.com.mx")
})

test('a slip in an e-mail is refused, not guessed at', () => {
	for (const typed of [
		'rosa',
		'rosa@example',
		'rosa@example,com',
		'rosa @example.com',
		'rosa..diaz@example.com',
		'rosa.díaz@example.com',
		'a@example.com, b@example.com',
		'a@example.com\r\nBcc: b@example.com',
	])
		assert.deepEqual(parseEmail(typed), { problem: 'email_invalid' }, typed)
	assert.deepEqual(parseEmail(`${'a'.repeat(250)}@example.com`), { problem: 'too_long', maxLength: 254 })
})

test('an address becomes one line, and either field may be emptied', () => {
	assert.deepEqual(parseAddress(' Calle 5 #12 \r\n\r\nCol. Niño  Jesús\n'), {
		value: 'Calle 5 #12\nCol. Niño Jesús',
	})
	assert.deepEqual([parseEmail(' '), parseAddress('')], [{ value: null }, { value: null }])
})
