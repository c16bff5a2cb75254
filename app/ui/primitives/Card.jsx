import { StyleSheet, View } from 'react-native'
import { CORNERS, SPACE, usePaint } from '../../theme'

/** The fill and edge of a card, for things that are cards without being a `Card`. */
export const useCardStyle = () => {
	const { fill, edge } = usePaint()
	return [styles.surface, fill.card, edge.cardEdge]
}

export const Card = ({ style, ...props }) => (
	<View style={[useCardStyle(), styles.content, style]} {...props} />
)

const styles = StyleSheet.create({
	surface: { ...CORNERS, borderWidth: StyleSheet.hairlineWidth },
	content: { padding: SPACE.md, gap: SPACE.md },
})
