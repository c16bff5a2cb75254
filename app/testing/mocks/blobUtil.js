// Mirrors react-native-blob-util's fs.js: plain paths, and `mkdir` rejects for a folder that exists.
const FOLDER = Symbol('folder')
const entries = new Map()
beforeEach(() => entries.clear())

/** The files in the app's cache, by path. */
export const cachedFiles = () => Object.fromEntries([...entries].filter(([, content]) => content !== FOLDER))

export default {
	fs: {
		dirs: { CacheDir: '/cache' },
		exists: async path => entries.has(path),
		mkdir: async path => {
			if (entries.has(path)) throw Object.assign(new Error(`'${path}' already exists`), { code: 'EEXIST' })
			entries.set(path, FOLDER)
		},
		writeFile: async (path, data, encoding) => {
			entries.set(path, Buffer.from(data, encoding).toString())
		},
		unlink: async path => {
			for (const name of entries.keys()) if (`${name}/`.startsWith(`${path}/`)) entries.delete(name)
		},
	},
}
