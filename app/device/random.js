import 'react-native-get-random-values'

export { v4 as newKey } from 'uuid'
