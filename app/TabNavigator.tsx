import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/kit';
import { usePalette } from '@/hooks/usePalette';
import type { TabRoutes } from '@/types/route-types';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { HomeScreen } from './home/HomeScreen';
import { MoreScreen } from './more/MoreScreen';
import { PoliciesScreen } from './policies/PoliciesScreen';
import { RemindersScreen } from './reminders/RemindersScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  ['Home', () => HomeScreen, 'home'],
  ['Policies', () => PoliciesScreen, 'documents'],
  ['Reminders', () => RemindersScreen, 'notifications'],
  ['Calculator', () => CalculatorScreen, 'calculator'],
  ['More', () => MoreScreen, 'grid'],
] as const;

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: palette.brand,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, marginHorizontal: -5, maxWidth: 80 },
        tabBarStyle: {
          height: 60 + insets.bottom,
          backgroundColor: palette.card,
          borderColor: palette.line,
        },
      }}>
      {TABS.map(([name, screen, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Glyph
                name={focused ? icon : `${icon}-outline`}
                size={24}
                colour={focused ? 'brand' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
