export const newKey = () => crypto.randomUUID()
