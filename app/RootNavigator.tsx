import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { calculatorScreens } from './calculator/screens';
import { dueScreens } from './due/screens';
import { insightScreens } from './insight/screens';
import { moreScreens } from './more/screens';
import { policyScreens } from './policies/screens';
import { reminderScreens } from './reminders/screens';
import { TabNavigator } from './TabNavigator';
import { utilityScreens } from './utilities/screens';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  ...policyScreens,
  ...dueScreens,
  ...insightScreens,
  ...reminderScreens,
  ...calculatorScreens,
  ...utilityScreens,
  ...moreScreens,
};

export function RootNavigator() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
