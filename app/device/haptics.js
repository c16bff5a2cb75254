import { trigger } from 'react-native-haptic-feedback'

/** A short buzz for an outcome: `Success`, `Warning` or `Error`. */
export const buzz = outcome => trigger(`notification${outcome}`)
