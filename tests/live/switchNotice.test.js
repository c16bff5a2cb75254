import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bodyOf } from '../support/client.js'
import { startDeployment } from './deployment.js'
import { commandsOf } from './manual.js'
import { runCommands } from './terminal.js'

test("a notice signed with the manual's commands returns a transfer that another process made", async t => {
	const { env, serve, customer } = await startDeployment(t)
	const [one, other] = await Promise.all([serve(), serve()])
	const payer = (await customer()).via(one.url)
	const { id } = bodyOf(await payer.pay({ type: 'transfer_interbank', payeeId: (await payer.addPayee()).id }))

	const answer = await runCommands(commandsOf('switch-protocol.md', { from: 'Notices' }), {
		env: { BANK: other.url, ORDER_ID: id, SWITCH_NOTICE_SECRET: env.SWITCH_NOTICE_SECRET },
	})
	assert.deepEqual(JSON.parse(answer), { id, status: 'returned', reason: '03' })
	assert.equal((await payer.account()).availableCents, 1000_00)
})
