import NetInfo from '@react-native-community/netinfo'
import { config } from '../config'

// NetInfo's own reachability check calls Google. The app asks our server itself, so that check is off.
NetInfo.configure({
	reachabilityUrl: `${config.apiUrl}/health`,
	reachabilityShouldRun: () => false,
	useNativeReachability: false,
})

/** Calls `listener` when the phone gains or loses a network. Returns the function that stops it. */
export const onNetworkChange = listener => {
	let wasConnected = true
	return NetInfo.addEventListener(({ isConnected }) => {
		// It is null while the phone does not know yet.
		if (isConnected === null || isConnected === wasConnected) return
		wasConnected = isConnected
		listener()
	})
}
