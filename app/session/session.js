import { create } from 'zustand'
import { endToken, verifyCode } from '../api/auth'
import { openCache, wipeCache } from '../api/cache'
import { client } from '../api/client'
import { secureStore } from '../device/secureStore'

const SIGN_IN = 'sign-in'

/** `status` is `starting`, `signedOut`, `locked` or `open`. The last two have a `user` and a token. */
export const useSession = create(() => ({ status: 'starting', user: null }))

const open = async ({ token, user }) => {
	client.setToken(token)
	await openCache(user.id)
	useSession.setState({ status: 'open', user })
}

const forget = async () => {
	const { user } = useSession.getState()
	client.setToken(null)
	useSession.setState({ status: 'signedOut', user: null })
	await Promise.all([secureStore.remove(SIGN_IN), user && wipeCache(user.id)])
}

client.observe(({ error, signedIn }) => {
	if (signedIn && error?.code === 'unauthorized') forget()
})

/** Picks up the sign-in that the phone holds, if any. */
export const restoreSession = async () => {
	const saved = await secureStore.read(SIGN_IN).catch(() => null)
	if (saved) await open(saved)
	else useSession.setState({ status: 'signedOut' })
}

export const signIn = async credentials => {
	const signedIn = await verifyCode(credentials)
	await secureStore.write(SIGN_IN, signedIn)
	await open(signedIn)
}

/** Leaves nothing of hers to read on the phone. It works offline, where the token is only forgotten. */
export const signOut = () => {
	endToken().catch(() => {})
	return forget()
}
