import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { lens } from 'react-native-vision-camera'
import '../../i18n'
import { useSession } from '../../session/session'
import { BillScanner } from './BillScanner'

jest.mock('@react-navigation/native', () => ({
	...jest.requireActual('@react-navigation/native'),
	useIsFocused: () => true,
}))

const TELEPHONE = { name: 'Telefónica del Valle', referenceRegex: String.raw`^(\d{10})(?:\d{10})?$` }

const holdUp = value =>
	act(async () => {
		for (let frame = 0; frame < 2; frame++) lens.show({ type: 'interleaved-2-of-5', value })
	})

beforeEach(() => useSession.setState({ status: 'open' }))

test('part of a barcode is not taken for a typed reference, and the camera stays on for the whole', async () => {
	const onReference = jest.fn()
	render(<BillScanner biller={TELEPHONE} onReference={onReference} />)
	await userEvent.press(screen.getByRole('button'))
	await waitFor(() => expect(lens.props).not.toBeNull())

	await holdUp('5500012300')
	expect(screen.getByText(/Telefónica del Valle/)).toBeOnTheScreen()
	await holdUp('55550001230000413738')
	expect(onReference.mock.calls).toEqual([['5555000123']])
})

test('a biller whose references have no longest length offers no camera', () => {
	render(<BillScanner biller={{ ...TELEPHONE, referenceRegex: String.raw`\d+` }} onReference={jest.fn()} />)
	expect(screen.queryByRole('button')).toBeNull()
})
