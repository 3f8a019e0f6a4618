import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/TabBar';
import type { TabRoutes } from '@/types/route-types';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { HomeScreen } from './home/HomeScreen';
import { MoreScreen } from './more/MoreScreen';
import { PoliciesScreen } from './policies/PoliciesScreen';
import { RemindersScreen } from './reminders/RemindersScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const OPTIONS = { headerShown: false };
const drawBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={drawBar}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Policies" getComponent={() => PoliciesScreen} />
      <Tab.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Tab.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
