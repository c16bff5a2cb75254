const isPermitted = async () =>
	(await navigator.permissions.query({ name: 'geolocation' })).state === 'granted'

export const findPosition = async ({ mayPrompt, ...limits }) => {
	if (!mayPrompt && !(await isPermitted())) return null
	return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, limits))
}
