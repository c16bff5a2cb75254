import { foldText } from './text.js'

// The bank holds a name as one text: given names, and then one surname or two.

// These belong with the next word, as in "de la Cruz" and "Ma. Guadalupe".
const LEADS_ON = /^(de|del|la|las|los|y|san|santa|ma|\p{L}{1,4}\.)$/u

// In a name of three parts, only these tell a second given name from a first surname.
// prettier-ignore
const SECOND_GIVEN_NAMES = new Set([
	'alberto', 'alejandra', 'alejandro', 'alicia', 'angel', 'angeles', 'antonia', 'antonio', 'carlos',
	'carmen', 'concepcion', 'consuelo', 'cristina', 'dolores', 'eduardo', 'elena', 'enrique', 'esther',
	'eugenia', 'fernanda', 'francisco', 'guadalupe', 'isabel', 'javier', 'jesus', 'jose', 'laura',
	'lourdes', 'luis', 'luisa', 'luz', 'manuel', 'maria', 'miguel', 'pablo', 'patricia', 'pilar',
	'refugio', 'rocio', 'rosa', 'rosario', 'socorro', 'sofia', 'teresa',
])

const partsOf = name => {
	const parts = [[]]
	for (const word of name.split(' ')) {
		const before = parts.at(-1).at(-1)
		if (before && !LEADS_ON.test(foldText(before))) parts.push([])
		parts.at(-1).push(word)
	}
	return parts
}

const splitName = name => {
	const parts = partsOf(name)
	const hasTwoGiven = parts.length === 3 && SECOND_GIVEN_NAMES.has(foldText(parts[1].at(-1)))
	const count = hasTwoGiven ? 2 : Math.max(1, parts.length - 2)
	return { given: parts.slice(0, count).flat().join(' '), surname: parts[count]?.at(-1) }
}

/** What to greet her by: "Ma. Guadalupe", "María del Carmen". */
export const givenNames = name => splitName(name).given

/** Given names and the first surname's initial: enough to recognise her, and too little to harvest. */
export const shortName = name => {
	const { given, surname } = splitName(name)
	return surname ? `${given} ${[...surname][0]}.` : given
}
