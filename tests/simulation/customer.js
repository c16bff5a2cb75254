import { needsPin } from '../../rules/operationTypes.js'
import { WRONG_PIN } from '../support/client.js'
import { hearFromNetworkLater } from './networks.js'
import { somePayment } from './people.js'
import { createPhone } from './phone.js'
import { MINUTE, SECOND } from './timeline.js'

const SIGN_IN_TRIES = 200
const WENT_BACK = {}

/** Signs her in, waiting out a lock-out, the limit on codes or a server that is down. Gives the token. */
export const signIn = async (world, person) => {
	for (let tries = 1; ; tries++) {
		await world.pause(SECOND, Math.min(tries * MINUTE, 10 * MINUTE))
		try {
			const { token } = await world.atOnce(() => world.server.use(api => api.signIn(person)))
			world.note('signed in')
			return (person.token = token)
		} catch (error) {
			if (tries === SIGN_IN_TRIES) throw error
		}
	}
}

/** What she does on the payment screens, which drive the payer as the app's do. */
const useScreens = async (world, person, { payer, outlasts }) => {
	const { random, diary } = world
	const state = payer.store.getState
	const pause = (leastMs, mostMs) => outlasts(world.pause(leastMs, mostMs))
	const resume = () => payer.resume().catch(() => {})

	const hear = async (intent, answer) => {
		const outcome = await outlasts(answer.catch(() => ({ notSaved: true })))
		const [kind = 'nothing', detail] = Object.entries(outcome ?? {})[0] ?? []
		world.note(detail?.code ? `${kind} ${detail.code}` : kind, intent.payment.concept)
		if (outcome?.refusal || outcome?.voided) diary.toldNotCharged(intent)
		return outcome
	}

	const typePin = () => {
		if (world.strikes('PIN forgotten', 0.012)) person.hasForgottenPin = true
		return person.hasForgottenPin || world.strikes('PIN mistyped', 0.06) ? WRONG_PIN : person.pin
	}

	const confirm = async intent => {
		const extras = { pin: needsPin(intent.payment.type) ? typePin() : undefined }
		diary.confirmed(intent)
		const answer = hear(intent, payer.pay(intent, extras))
		if (world.strikes('double tap', 0.08)) hear(intent, payer.pay(intent, extras))
		if (!world.strikes('impatient', 0.2)) return answer
		return Promise.race([answer, pause(SECOND, 4 * SECOND).then(() => WENT_BACK)])
	}

	/** Confirms until the outcome is something other than a denial, or she gives up. */
	const insist = async intent => {
		for (;;) {
			const outcome = await confirm(intent)
			if (outcome.denied?.status === 423) {
				person.hasForgottenPin = false
				return pause(SECOND, 10 * MINUTE)
			}
			if (!outcome.denied && !outcome.notSaved) return
			if (!person.hasForgottenPin && random.chance(0.3)) return
			await pause(SECOND, 5 * SECOND)
		}
	}

	const review = async () => {
		const intent = diary.intend(person, random.key(), somePayment(world, person))
		await insist(intent)
		payer.leave(intent.key).catch(() => {})
	}

	const settle = intent => {
		const choice = random.weighted({ retry: 5, cancel: 3, reconnect: 2 })
		world.note(choice)
		if (choice === 'retry') return insist(intent)
		return choice === 'cancel' ? hear(intent, payer.cancel()) : outlasts(resume())
	}

	// Only a start with no fault in it is sure to have read the vault and reached the bank.
	const isLastVisit = world.isCalm
	const started = resume()
	if (isLastVisit) await started
	for (;;) {
		await pause(SECOND, 6 * SECOND)
		if (world.strikes('signal came back', 0.1)) resume()
		if (state().unconfirmed) await settle(state().open)
		else if (!world.isCalm) await review()
		else return isLastVisit && !state().open
	}
}

/** A simulated customer: she pays until the world is calm, and then sees her last payment through. */
export const liveAsCustomer = async (world, person) => {
	const phone = createPhone(world, {
		token: person.token,
		onReceipt: (operation, intent) => {
			world.note(`receipt ${operation.type}`, intent.payment.concept, operation.amountCents)
			world.note(`receipt ${operation.status}`)
			if (world.diary.toldCharged(intent, operation)) hearFromNetworkLater(world, operation)
		},
	})

	for (let isDone = false; !isDone;) {
		await world.pause(SECOND, 10 * SECOND)
		const visit = await phone.openScreens(() => signIn(world, person))
		if (!visit) continue
		isDone = await Promise.race([useScreens(world, person, visit), visit.over.then(() => false)])
		visit.end()
	}
}
