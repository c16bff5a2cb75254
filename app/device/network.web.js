export const onNetworkChange = listener => {
	const listening = new AbortController()
	for (const event of ['online', 'offline'])
		window.addEventListener(event, () => listener(), { signal: listening.signal })
	return () => listening.abort()
}
