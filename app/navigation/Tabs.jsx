import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ROUTES } from '../routes'
import { HelpScreen } from '../screens/help'
import { HomeScreen } from '../screens/home/HomeScreen'
import { PaymentsScreen } from '../screens/home/PaymentsScreen'
import { ProfileScreen } from '../screens/profile'
import { SPACE, useColors } from '../theme'
import { Icon, Text, Touchable } from '../ui'

const Tab = createBottomTabNavigator()

const TABS = [
	{ route: ROUTES.HOME_TAB, name: 'home', icon: 'house', screen: HomeScreen },
	{ route: ROUTES.PAYMENTS_TAB, name: 'payments', icon: 'arrow-right-arrow-left', screen: PaymentsScreen },
	{ route: ROUTES.HELP_TAB, name: 'help', icon: 'headset', screen: HelpScreen },
	{ route: ROUTES.PROFILE_TAB, name: 'profile', icon: 'user', screen: ProfileScreen },
]

const TabBar = ({ state, navigation, insets }) => {
	const { t } = useTranslation()
	const colors = useColors()
	return (
		<View
			role="tablist"
			style={[
				styles.bar,
				{ backgroundColor: colors.ground, borderColor: colors.line, paddingBottom: insets.bottom },
			]}
		>
			{TABS.map(({ route, name, icon }, at) => {
				const selected = at === state.index
				const tone = selected ? 'accent' : 'muted'
				return (
					<Touchable
						key={route}
						role="tab"
						aria-selected={selected}
						onPress={() => navigation.navigate(route)}
						style={styles.tab}
					>
						<View style={[styles.pill, selected && { backgroundColor: colors.accentTint }]}>
							<Icon name={icon} tone={tone} size={17} />
						</View>
						<Text variant="tiny" tone={tone} maxFontSizeMultiplier={1.3}>
							{t(`tabs.${name}`)}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

export const Tabs = () => (
	<Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
		{TABS.map(({ route, screen }) => (
			<Tab.Screen key={route} name={route} component={screen} />
		))}
	</Tab.Navigator>
)

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
	tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
	pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
})
