import { render, screen, waitFor } from '@testing-library/react-native'
import range from 'lodash/range'
import { useLayoutEffect } from 'react'
import { Dimensions } from 'react-native'
import { List } from './List'
import { Text } from './primitives'

const row = ({ id }) => <Text>Row {id}</Text>
const rowsNamed = ids => ids.map(id => `Row ${id}`)
const shownRows = () => screen.queryAllByText(/^Row/).map(text => text.children.join(''))

// It leaves room for 4 lines.
const takenHeight = Dimensions.get('window').height - 300
const listOf = (ids, props) => (
	<List
		takenHeight={takenHeight}
		sections={[{ title: 'Saved', items: ids.map(id => ({ id })), row }]}
		empty={<Text>Nothing matches</Text>}
		{...props}
	/>
)

test('every row shows once and in order, however the list grows and shrinks', async () => {
	render(listOf([]))
	for (const ids of [range(9), range(2), range(3), range(4), range(8, 0), []]) {
		screen.rerender(listOf(ids))
		await waitFor(() => expect(shownRows()).toEqual(rowsNamed(ids)))
		expect(Boolean(screen.queryByText('Nothing matches'))).toBe(ids.length === 0)
	}
})

test('the first frame draws only the lines in sight', async () => {
	const drawn = new Set()
	let inFirstFrame
	const Watcher = ({ children }) => {
		useLayoutEffect(() => void (inFirstFrame = [...drawn]), [])
		return children
	}
	const items = range(500).map(id => ({ id }))
	const sections = [{ title: 'Saved', items, row: item => drawn.add(item.id) && row(item) }]

	render(<Watcher>{listOf([], { sections })}</Watcher>)
	expect(inFirstFrame).toEqual([0, 1, 2])
	expect(await screen.findByText('Row 3')).toBeOnTheScreen()
})
