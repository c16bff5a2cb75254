import { bankNavigation } from '../shell/navigation'

/**
 * Shows a screen in place of a payment's steps, so that going back can never lead to paying again.
 * Beneath it stay the tabs and, if it is open, the `returnTo` screen.
 */
export const leavePaymentFor = (name, params, returnTo) => {
	if (!bankNavigation.isReady()) return
	const [tabs, ...others] = bankNavigation.getRootState().routes
	const routes = [tabs, ...others.filter(route => route.name === returnTo), { name, params }]
	bankNavigation.reset({ index: routes.length - 1, routes })
}
