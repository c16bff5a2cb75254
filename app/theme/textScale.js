import { useWindowDimensions } from 'react-native'

/** How much larger than usual the phone's text is set. */
export const useTextScale = () => useWindowDimensions().fontScale

/** A text size for a style. The phone applies its own scale. */
export const textSize = size => size

/** A style that holds text at `most` times its usual size. The phone does so by `maxFontSizeMultiplier`. */
export const textCap = () => undefined
