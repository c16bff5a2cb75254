import { PALETTES } from './palettes'

const luminance = hex => {
	const [red, green, blue] = [1, 3, 5]
		.map(at => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
		.map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const contrast = (...pair) => {
	const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b)
	return (lighter + 0.05) / (darker + 0.05)
}

const TONES = ['muted', 'accent', 'success', 'warning', 'danger']

test.each(Object.entries(PALETTES))(
	'%s text keeps a contrast of 4.5 on all that it stands on',
	(name, colors) => {
		const pairs = TONES.flatMap(tone =>
			['ground', 'card', `${tone}Tint`].flatMap(ground => [tone, 'text', 'muted'].map(ink => [ink, ground])),
		)
		const weak = [...pairs, ['onAction', 'action']].filter(
			([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5,
		)
		expect(weak).toEqual([])
	},
)
