/** First name and an initial: enough to recognise her, and too little to harvest. */
export const shortName = name => {
	const [first, second] = name.split(' ')
	return second ? `${first} ${[...second][0]}.` : first
}
