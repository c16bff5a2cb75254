import { signedInNavigation } from '../shell/navigation'

/**
 * Shows a screen in place of a payment's steps, so that going back can never lead to paying again.
 * Beneath it stay the tabs and, if it is open, the `returnTo` screen. With no `name` they are all that is left.
 */
export const leavePaymentFor = (name, params, returnTo) => {
	if (!signedInNavigation.isReady()) return
	const [tabs, ...others] = signedInNavigation.getRootState().routes
	const routes = [
		tabs,
		...others.filter(route => route.name === returnTo),
		...(name ? [{ name, params }] : []),
	]
	signedInNavigation.reset({ index: routes.length - 1, routes })
}
