import glyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6.json'

/** A FontAwesome 6 icon, by the name that the app and `rules/` use. It is never the only label. */
export const Icon = ({ name }) => (
	<i className="icon" aria-hidden="true" data-glyph={String.fromCodePoint(glyphs[name])} />
)
