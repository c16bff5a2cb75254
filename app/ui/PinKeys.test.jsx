import { fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import '../i18n'
import { PinKeys } from './PinKeys'

const press = (...keys) => keys.forEach(key => fireEvent.press(screen.getByLabelText(key)))

const Typing = ({ onPin, disabled }) => {
	const [pin, setPin] = useState('')
	const change = digits => {
		setPin(digits)
		onPin(digits)
	}
	return <PinKeys value={pin} onChange={change} disabled={disabled} />
}

test('each key builds on the last, up to six digits, and none works while they are disabled', () => {
	const onPin = jest.fn()
	render(<Typing onPin={onPin} />)
	press(...'2580369')
	expect(onPin.mock.calls.flat()).toEqual(['2', '25', '258', '2580', '25803', '258036'])

	press(/^Borrar/)
	screen.rerender(<Typing onPin={onPin} disabled />)
	press('1', /^Borrar/)
	expect(onPin).toHaveBeenLastCalledWith('25803')
	expect(screen.getByLabelText('1')).toBeDisabled()
})
