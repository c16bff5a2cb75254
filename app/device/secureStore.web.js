// A browser has no keychain. It only ever runs the sandbox, whose tokens guard play money.
const PREFIX = 'keychain:'

export const secureStore = {
	read: async name => JSON.parse(localStorage.getItem(PREFIX + name)),
	write: async (name, value) => localStorage.setItem(PREFIX + name, JSON.stringify(value)),
	remove: async name => localStorage.removeItem(PREFIX + name),
	clear: async () => {
		for (const key of Object.keys(localStorage)) if (key.startsWith(PREFIX)) localStorage.removeItem(key)
	},
}
