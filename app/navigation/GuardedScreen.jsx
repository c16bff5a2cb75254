import { NavigationContext } from '@react-navigation/native'
import { memo, useMemo } from 'react'

const MOVES = ['navigate', 'push', 'replace', 'goBack', 'pop', 'popTo', 'popToTop']

const guarded = navigation => {
	const move =
		name =>
		(...args) =>
			void (navigation.isFocused() && navigation[name](...args))
	return { ...navigation, ...Object.fromEntries(MOVES.map(name => [name, move(name)])) }
}

/** Gives a screen a `navigation` that moves her only while it is in front, so that no late answer does. */
export const GuardedScreen = memo(({ screen: Screen, navigation: unguarded, route }) => {
	const navigation = useMemo(() => guarded(unguarded), [unguarded])
	return (
		<NavigationContext value={navigation}>
			<Screen navigation={navigation} route={route} />
		</NavigationContext>
	)
})
