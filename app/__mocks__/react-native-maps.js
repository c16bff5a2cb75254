// Mirrors the two exports of react-native-maps' src/index.ts that the app uses. They keep their props.
import { createElement } from 'react'
import { View } from 'react-native'

export const Marker = props => createElement(View, { testID: 'marker', ...props })

export default props => createElement(View, { testID: 'map', ...props })
