// A browser does not scale sizes given in pixels, so its font size setting is applied here.
const scale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

export const useTextScale = () => scale

export const textSize = size => size * scale

export const textCap = ({ fontSize, lineHeight }, most) =>
	scale > most && { fontSize: (fontSize * most) / scale, lineHeight: (lineHeight * most) / scale }
