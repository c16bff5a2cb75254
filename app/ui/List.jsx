import { FlashList } from '@shopify/flash-list'
import { memo, useCallback, useEffect, useMemo, useState } from 'react'
import { Dimensions, StyleSheet, View } from 'react-native'
import { CORNERS, HEADER_HEIGHT, SPACE, usePaint } from '../theme'
import { BelowTheFold } from './BelowTheFold'
import { Stack } from './primitives'
import { Divider, SectionTitle } from './Section'

// FlashList's default on phones. In a browser it would draw twice as far.
const DRAW_AHEAD = 250
const USUAL_ROW_HEIGHT = 68
// Long enough for a slow phone to paint the first lines.
const REST_AFTER_MS = 150

const linesInSight = takenHeight =>
	Math.max(0, Math.ceil((Dimensions.get('window').height - HEADER_HEIGHT - takenHeight) / USUAL_ROW_HEIGHT))

// Not `useDeferredValue`: FlashList changes its own state as it renders, so no render of new data may be abandoned.
const useRestOf = (lines, firstCount) => {
	const [rest, setRest] = useState([])
	useEffect(() => {
		const timer = setTimeout(() => setRest(lines.slice(firstCount)), REST_AFTER_MS)
		return () => clearTimeout(timer)
	}, [lines, firstCount])
	return rest
}

const flatten = sections =>
	sections
		.filter(({ items }) => items.length)
		.flatMap(({ title, items, row }, section) => [
			{ id: `title:${section}`, title },
			...items.map((item, at) => ({
				id: `${section}:${item.id}`,
				item,
				row,
				first: at === 0,
				last: at === items.length - 1,
			})),
		])

const Line = memo(({ title, item, row, first, last, formatTitle }) => {
	const { fill } = usePaint()
	if (!row)
		return (
			<View style={title ? styles.title : styles.gap}>
				{title && <SectionTitle>{formatTitle(title)}</SectionTitle>}
			</View>
		)
	return (
		<View style={[fill.card, first && styles.first, last && styles.last]}>
			{!first && <Divider />}
			{row(item)}
		</View>
	)
})

/**
 * Grouped rows that stay fast at any length, for a `list` screen. Each of `sections` is
 * `{title?, items, row(item)}`, and its items have ids. `empty` shows when there is no item at all.
 * `formatTitle` runs only for the titles in sight. A row is drawn again only if its item or `row` changes.
 *
 * FlashList lays its first screenful out several times over, so those lines are drawn with the header, and it
 * is given the rest afterwards. `takenHeight` is roughly what `header` and the page's footer take of the screen.
 */
export const List = ({
	sections,
	header,
	takenHeight = 0,
	footer,
	empty,
	refresh,
	formatTitle = String,
	...props
}) => {
	const [firstCount] = useState(() => linesInSight(takenHeight))
	const lines = useMemo(() => flatten(sections), [sections])
	const rest = useRestOf(lines, firstCount)
	// Keyed by place, so that a search reuses them as FlashList does its own.
	const draw = useCallback(
		(line, place) => <Line key={place} {...line} formatTitle={formatTitle} />,
		[formatTitle],
	)
	const renderItem = useCallback(({ item }) => draw(item), [draw])

	return (
		<FlashList
			data={rest}
			renderItem={renderItem}
			keyExtractor={line => line.id}
			getItemType={line => (line.row ? 'row' : 'title')}
			ListHeaderComponent={
				<>
					{header && <Stack>{header}</Stack>}
					{lines.slice(0, firstCount).map(draw)}
					{!lines.length && empty && <View style={styles.title}>{empty}</View>}
				</>
			}
			ListFooterComponent={
				footer ? (
					<BelowTheFold>
						<Stack style={styles.title}>{footer}</Stack>
					</BelowTheFold>
				) : null
			}
			drawDistance={DRAW_AHEAD}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			tabIndex={0}
			{...refresh}
			{...props}
		/>
	)
}

const { borderRadius } = CORNERS
const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
	title: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
	gap: { height: SPACE.md },
	first: { borderTopLeftRadius: borderRadius, borderTopRightRadius: borderRadius },
	last: { borderBottomLeftRadius: borderRadius, borderBottomRightRadius: borderRadius },
})
