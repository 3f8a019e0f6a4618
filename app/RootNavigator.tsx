import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { useColorScheme } from 'react-native';
import { DuePrompts } from '@/components/due/DuePrompts';
import { Later } from '@/components/kit';
import { PALETTE } from '@/constants/theme';
import { notifier } from '@/device/notifier';
import { useNavigator } from '@/hooks/useNavigator';
import { watchSharedFiles } from '@/stores/import-store';
import { backupScreens } from './backup/screens';
import { calculatorScreens } from './calculator/screens';
import { clientScreens } from './clients/screens';
import { dueScreens } from './due/screens';
import { importScreens } from './import/screens';
import { insightScreens } from './insight/screens';
import { messageScreens } from './messages/screens';
import { policyScreens } from './policies/screens';
import { reminderScreens } from './reminders/screens';
import { settingsScreens } from './settings/screens';
import { TabNavigator } from './TabNavigator';
import { utilityScreens } from './utilities/screens';

const Stack = createNativeStackNavigator();

/** Each is behind a function, so that its code runs only when it is first opened. */
const SCREENS = {
  Tabs: () => TabNavigator,
  ...policyScreens,
  ...clientScreens,
  ...importScreens,
  ...dueScreens,
  ...messageScreens,
  ...insightScreens,
  ...reminderScreens,
  ...calculatorScreens,
  ...utilityScreens,
  ...settingsScreens,
  ...backupScreens,
};

function themeOf(base: typeof DefaultTheme) {
  const { brand, page, card, ink, line } = PALETTE[base.dark ? 'dark' : 'light'];
  return {
    ...base,
    colors: { ...base.colors, primary: brand, background: page, card, text: ink, border: line },
  };
}

/** What shows behind a screen while it slides. */
const THEMES = { light: themeOf(DefaultTheme), dark: themeOf(DarkTheme) };

/** What comes from outside any screen: a tapped alert, a shared file, the end of a call. */
function Arrivals() {
  const navigation = useNavigator();
  useEffect(
    () =>
      notifier.onTap(() =>
        navigation.navigate('Tabs', { screen: 'Reminders', params: {} }, { pop: true })
      ),
    [navigation]
  );
  useEffect(
    () => watchSharedFiles(() => navigation.navigate('Import', undefined, { pop: true })),
    [navigation]
  );
  return <DuePrompts />;
}

export function RootNavigator() {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} />
        ))}
      </Stack.Navigator>
      <Later>
        <Arrivals />
      </Later>
    </NavigationContainer>
  );
}
