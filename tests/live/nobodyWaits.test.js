import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import times from 'lodash/times.js'
import { bodyOf, eventually, sandboxClient, verdict } from '../support/client.js'
import { DEFAULT_LIMITS, startDeployment } from './deployment.js'
import { within } from './within.js'

const askForHelp = client => client.post('/support-requests', { kind: 'callback', channel: 'app' })
const unlock = client => client.post('/auth/unlock', { pin: client.pin })

const hold = (db, table, id, lock, work) =>
	db.transaction().execute(async holder => {
		await sql`select from ${sql.table(table)} where id = ${id} for ${sql.raw(lock)}`.execute(holder)
		return work()
	})

/** Makes `goOn()`, in which a neighbour signs in, unlocks, pays, reads Home and gets help, each within 1 s. */
const neighbourOn = async ({ customer, texts }, url) => {
	const inbox = async phone =>
		texts.flatMap(({ to, text }, id) => (to.endsWith(phone) ? { id, text } : [])).reverse()
	const goOnWithin = async seconds => {
		const person = await customer()
		const neighbour = await within(seconds, sandboxClient(url, inbox).signIn(person))
		for (const call of [unlock, ({ pay }) => pay(), ({ get }) => get('/home'), askForHelp])
			bodyOf(await within(seconds, call(neighbour)))
	}
	// A process's first answers are slow for reasons of their own.
	await goOnWithin(30)
	return () => goOnWithin(1)
}

/** Starts `call` 25 times, one every tenth of a second, which is more than the pool has connections. */
const keepTrying = async call => {
	const tries = times(25, at => sleep(100 * at).then(() => within(10, call())))
	return [...new Set((await Promise.all(tries)).map(answer => verdict(answer).replace('201', '200')))]
}

const whileOthersGoOn = async (goOn, tries) => {
	let isOver = false
	const others = async () => {
		while (!isOver) await goOn().then(() => sleep(200))
	}
	const [answers] = await Promise.all([tries.finally(() => (isOver = true)), others()])
	return answers
}

// A payment's lock lets another transaction refer to the row, and so lets her callback be stored.
const HOLDS = [
	['customers', 'no key update', { unlock: '503 busy', help: '200', write: '503 busy' }],
	['customers', 'update', { unlock: '503 busy', help: '503 busy', write: '503 busy' }],
	['accounts', 'no key update', { unlock: '200', help: '200', write: '200' }],
	['accounts', 'update', { unlock: '200', help: '200', write: '200' }],
]

test('one process', async t => {
	const deployment = await startDeployment(t)
	const { db, customer } = deployment
	const { url } = await deployment.serve(DEFAULT_LIMITS)
	const goOn = await neighbourOn(deployment, url)

	for (const [table, lock, expected] of HOLDS) {
		await t.test(
			`while her row of ${table} is held for ${lock}, others go on and she hears "busy"`,
			async () => {
				const payer = (await customer()).via(url)
				const payment = { idempotencyKey: crypto.randomUUID() }
				const calls = [
					() => payer.pay(payment),
					() => unlock(payer),
					() => askForHelp(payer),
					() => payer.patch('/profile', { address: 'Calle Ficticia 1' }),
				]
				const id = table === 'customers' ? payer.id : payer.savings.id
				const answers = await hold(db, table, id, lock, () =>
					whileOthersGoOn(goOn, Promise.all(calls.map(keepTrying))),
				)
				assert.deepEqual(answers, [['503 busy'], [expected.unlock], [expected.help], [expected.write]])
				assert.equal(verdict(await payer.pay(payment)), '201')
			},
		)
	}

	await t.test('what has stepped aside is carried out once its row is free, in a batch or not', async () => {
		const [payer, leaver] = [(await customer()).via(url), (await customer()).via(url)]
		const waiting = []
		await hold(db, 'customers', payer.id, 'update', () =>
			hold(db, 'customers', leaver.id, 'update', async () => {
				waiting.push(payer.pay(), unlock(payer), askForHelp(payer), leaver.post('/auth/sign-out'))
				await sleep(1000)
			}),
		)
		assert.deepEqual((await Promise.all(waiting)).map(verdict), ['201', '200', '201', '200'])
		assert.equal((await payer.account()).balanceCents, 900_00)
	})

	await t.test('while the account that forty are paying is held, others go on', async () => {
		const shop = await customer()
		const payers = await Promise.all(times(40, async () => (await customer()).via(url)))
		const payees = await Promise.all(
			payers.map(payer => payer.addPayee({ destination: shop.savings.interbankKey })),
		)
		const payAll = () =>
			Promise.all(payers.map((payer, at) => payer.pay({ type: 'transfer_internal', payeeId: payees[at].id })))

		const answers = await hold(db, 'accounts', shop.savings.id, 'update', () =>
			whileOthersGoOn(goOn, within(10, payAll())),
		)
		assert.deepEqual(answers.map(verdict), Array(40).fill('503 busy'))
		assert.deepEqual((await payAll()).map(verdict), Array(40).fill('201'))
	})
})

/** Has her pay on a server again and again, and stops that process at a moment when it holds her account. */
const freezeInMidBatch = async (db, { url, child }, payer) => {
	const freeAccount = db
		.selectFrom('accounts')
		.where('id', '=', payer.savings.id)
		.select('id')
		.forUpdate()
		.skipLocked()
	let [isFrozen, latest, paid] = [false, undefined, 0]
	const paying = (async () => {
		for (; ; paid++) {
			latest = { idempotencyKey: crypto.randomUUID(), amountCents: 1 }
			const answer = await payer.via(url).pay(latest)
			if (isFrozen) return answer
			bodyOf(answer)
		}
	})()
	await eventually(async () => {
		child.kill('SIGSTOP')
		await sleep(200)
		isFrozen = !(await freeAccount.executeTakeFirst())
		if (!isFrozen) child.kill('SIGCONT')
		return isFrozen
	}, 60)
	return { payment: latest, answer: paying, paid }
}

test('with one process frozen in mid-batch the other goes on, and the held rows are free within 10 s', async t => {
	const deployment = await startDeployment(t)
	const [frozen, other] = await Promise.all([deployment.serve(), deployment.serve(DEFAULT_LIMITS)])
	const goOn = await neighbourOn(deployment, other.url)
	const payer = await deployment.customer()

	const { payment, answer, paid } = await freezeInMidBatch(deployment.db, frozen, payer)
	try {
		const copies = times(20, () =>
			eventually(async () => (await payer.via(other.url).pay(payment)).status < 300),
		)
		await whileOthersGoOn(goOn, within(10, Promise.all(copies)))
	} finally {
		frozen.child.kill('SIGCONT')
	}
	assert.match(verdict(await answer), /^503/)
	assert.equal(verdict(await payer.via(frozen.url).pay(payment)), '200')
	assert.equal((await payer.via(other.url).account()).balanceCents, 1000_00 - paid - 1)
})
