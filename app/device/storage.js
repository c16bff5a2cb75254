import AsyncStorage from '@react-native-async-storage/async-storage'

/** JSON values that are no secret. `read` gives null for a missing one. */
export const storage = {
	read: async name => JSON.parse(await AsyncStorage.getItem(name)),
	write: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)),
	remove: name => AsyncStorage.removeItem(name),
}
