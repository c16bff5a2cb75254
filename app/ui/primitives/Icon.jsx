import GLYPHS from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json'
import memoize from 'lodash/memoize'
import { memo } from 'react'
import { Platform, StyleSheet, Text, View } from 'react-native'
import { usePaint } from '../../theme'

// The package's own component wraps each glyph in three more, and searches a list of all names at every render.
const FONT = Platform.select({
	android: { fontFamily: 'FontAwesome6_Solid' },
	ios: { fontFamily: 'FontAwesome6Free-Solid', fontWeight: '900' },
	web: { fontFamily: 'FontAwesome6Free-Solid' },
})

const stylesAt = memoize(size =>
	StyleSheet.create({
		glyph: { ...FONT, fontSize: size, userSelect: 'none' },
		disc: { width: size, height: size, alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
	}),
)

/** A solid FontAwesome icon. It is decoration: the words beside it carry the meaning. */
export const Icon = memo(({ name, tone = 'text', size = 18 }) => (
	<Text aria-hidden allowFontScaling={false} style={[stylesAt(size).glyph, usePaint().ink[tone]]}>
		{String.fromCodePoint(GLYPHS[name] ?? GLYPHS.question)}
	</Text>
))

/** An icon on a tinted disc. */
export const IconDisc = memo(({ name, tone = 'accent', size = 40 }) => (
	<View style={[stylesAt(size).disc, usePaint().fill[`${tone}Tint`]]}>
		<Icon name={name} tone={tone} size={size * 0.42} />
	</View>
))
