import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useColors, useIsDark } from '../theme'
import { GuardedScreen } from './GuardedScreen'

const Stack = createNativeStackNavigator()

/** A stack of `screens`, by route name. */
export const Navigator = ({ screens, ...container }) => {
	const base = useIsDark() ? DarkTheme : DefaultTheme
	const theme = { ...base, colors: { ...base.colors, background: useColors().ground } }

	return (
		<NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...container}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				{Object.entries(screens).map(([name, screen]) => (
					<Stack.Screen key={name} name={name}>
						{props => <GuardedScreen screen={screen} {...props} />}
					</Stack.Screen>
				))}
			</Stack.Navigator>
		</NavigationContainer>
	)
}
