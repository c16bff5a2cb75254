import { z } from 'zod'
import { parseActivationCode } from '../../../rules/access.js'
import { parseIdentifier } from '../../../rules/phone.js'
import { activate } from '../../banking/access/activation.js'
import { requestSignInCode, signIn } from '../../banking/access/signIn.js'
import { id } from '../../platform/identifiers.js'
import { code, newPin, pin, text, typed } from '../http/fields.js'
import { User } from '../schemas/customers.js'

const SignedIn = z.object({ token: text, user: User })

export const signInRoutes = async (app, { context }) => {
	app.post(
		'/auth/code',
		{
			schema: {
				summary: 'Text a one-time code. Known and unknown numbers get the same answer',
				body: z.object({ identifier: typed(parseIdentifier) }),
				response: { 200: z.object({ challengeId: id }) },
			},
		},
		async ({ body }) => ({ challengeId: await requestSignInCode(context, body.identifier) }),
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
		({ body }) => signIn(context, body),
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
		({ body }) => activate(context, body),
	)
}
