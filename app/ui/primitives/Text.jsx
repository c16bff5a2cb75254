import { Text as NativeText } from 'react-native'
import { textCap, TYPE, useColors } from '../../theme'

/** All of the app's text. `variant` is a key of `TYPE`, and `tone` a colour of the palette. */
export const Text = ({ variant = 'body', tone = 'text', align, style, ...props }) => (
	<NativeText
		style={[
			TYPE[variant],
			{ color: useColors()[tone], textAlign: align },
			textCap(TYPE[variant], props.maxFontSizeMultiplier),
			style,
		]}
		{...props}
	/>
)
