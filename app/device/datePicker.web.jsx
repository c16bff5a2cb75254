import { useRef } from 'react'

// The browser anchors its calendar to this input, so it has a place but no height.
const UNSEEN = { height: 0, padding: 0, border: 0, opacity: 0 }

export const useDatePicker = ({ date, min, max, onPick }) => {
	const input = useRef()
	const open = () => {
		// Picking the day that is already marked reports nothing, so that day is taken at once.
		onPick(date)
		input.current.showPicker()
	}
	const calendar = (
		<input
			ref={input}
			type="date"
			aria-hidden
			tabIndex={-1}
			value={date}
			min={min}
			max={max}
			onChange={({ target }) => target.value && onPick(target.value)}
			style={UNSEEN}
		/>
	)
	return { open, calendar }
}
