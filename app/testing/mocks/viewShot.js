// Mirrors react-native-view-shot's src/index.tsx. Here every picture is the word "picture".
export const captureRef = jest.fn(async (ref, { result }) => {
	if (!ref.current) throw new Error('findNodeHandle failed to resolve view')
	return result === 'base64' ? Buffer.from('picture').toString('base64') : 'file:///tmp/picture.png'
})
