import { z } from 'zod'
import { parseIdentifier } from '../../rules/phone.js'
import { User } from '../customers/schemas.js'
import { code, id, pin, text, typed } from '../http/fields.js'
import { digest } from './secrets.js'
import { SIGNED_OUT } from './session.js'
import { requestSignInCode, signIn } from './signIn.js'

export const SignedIn = z.object({ token: text, user: User })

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
}

export const sessionRoutes = async (app, { bank }) => {
	app.post(
		'/auth/sign-out',
		{ schema: { summary: 'End this token', response: { 200: z.object({}) } } },
		async ({ token }) => {
			await bank.db.updateTable('customers').set(SIGNED_OUT).where('tokenHash', '=', digest(token)).execute()
			return {}
		},
	)
}
