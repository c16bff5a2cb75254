import { z } from 'zod'
import { parseActivationCode } from '../../rules/access.js'
import { parseIdentifier } from '../../rules/phone.js'
import { parseNewPin } from '../../rules/pin.js'
import { listAccounts } from '../accounts/list.js'
import { Account } from '../accounts/schemas.js'
import { User } from '../customers/schemas.js'
import { code, id, pin, text, typed } from '../http/fields.js'
import { activate } from './activation.js'
import { changePin } from './changePin.js'
import { digest } from './secrets.js'
import { SIGNED_OUT } from './session.js'
import { requestSignInCode, signIn } from './signIn.js'
import { writeAsCustomer } from './writeAsCustomer.js'

const SignedIn = z.object({ token: text, user: User })

const newPin = typed(parseNewPin)

export const signInRoutes = async (app, { bank }) => {
	app.post(
		'/auth/code',
		{
			schema: {
				summary: 'Text a one-time code. Known and unknown numbers get the same answer',
				body: z.object({ identifier: typed(parseIdentifier) }),
				response: { 200: z.object({ challengeId: id }) },
			},
		},
		async ({ body }) => ({ challengeId: await requestSignInCode(bank, body.identifier) }),
	)

	app.post(
		'/auth/verify',
		{
			schema: {
				summary: 'Exchange the code and the PIN for a token',
				body: z.object({ challengeId: id, code, pin }),
				response: { 200: SignedIn },
			},
		},
		({ body }) => signIn(bank, body),
	)

	app.post(
		'/auth/activate',
		{
			schema: {
				summary: 'Choose a first or a forgotten PIN, with the texted code and an activation code',
				body: z.object({ challengeId: id, code, activationCode: typed(parseActivationCode), pin: newPin }),
				response: { 200: SignedIn },
			},
		},
		({ body }) => activate(bank, body),
	)
}

export const sessionRoutes = async (app, { bank }) => {
	app.post(
		'/auth/unlock',
		{
			schema: {
				summary: 'Check the PIN for this token. The answer has what Home shows, which saves a round trip',
				body: z.object({ pin }),
				response: { 200: z.object({ user: User, accounts: z.array(Account) }) },
			},
		},
		async request => {
			const user = await writeAsCustomer(bank, request, (books, customer) => customer)
			return { user, accounts: await listAccounts(bank, user.id) }
		},
	)

	app.post(
		'/auth/pin',
		{
			schema: {
				summary: 'Change the PIN',
				body: z.object({ pin, newPin }),
				response: { 200: z.object({}) },
			},
		},
		async request => {
			await changePin(bank, request)
			return {}
		},
	)

	app.post(
		'/auth/sign-out',
		{ schema: { summary: 'End this token', response: { 200: z.object({}) } } },
		async ({ token }) => {
			await bank.db.updateTable('customers').set(SIGNED_OUT).where('tokenHash', '=', digest(token)).execute()
			return {}
		},
	)
}
