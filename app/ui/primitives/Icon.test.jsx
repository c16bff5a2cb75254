import { render, screen } from '@testing-library/react-native'
import React from 'react'
import native, { StyleSheet } from 'react-native'

// Both choose their font as they load.
const loadedOn = system => {
	const Platform = { OS: system, select: by => by[system] ?? by.default }
	jest.resetModules()
	jest.doMock('react', () => React)
	jest.doMock('react-native', () => Object.create(native, { Platform: { value: Platform } }))
	return { ...require('./Icon'), ...require('@react-native-vector-icons/fontawesome6/static') }
}

const drawn = element => {
	render(element)
	const { children, props } = screen.toJSON()
	const { fontFamily, fontWeight = 'normal', fontSize } = StyleSheet.flatten(props.style)
	return { children, fontFamily, fontWeight, fontSize, scales: props.allowFontScaling }
}

test.each(['ios', 'android'])("on %s an icon is the package's own glyph, in its font", system => {
	const { Icon, FontAwesome6 } = loadedOn(system)
	const ours = drawn(<Icon name="headset" size={20} />)
	expect(ours).toEqual(drawn(<FontAwesome6 iconStyle="solid" name="headset" size={20} />))
	expect(ours.fontFamily).toBe(system === 'ios' ? 'FontAwesome6Free-Solid' : 'FontAwesome6_Solid')
})
