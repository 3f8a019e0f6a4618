import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useColorScheme } from 'react-native';
import { DuePrompts } from '@/components/due/DuePrompts';
import { PALETTE } from '@/constants/theme';
import { notifier } from '@/device/notifier';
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

export function RootNavigator() {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (!isReady) return;
    return notifier.onTap(() =>
      navigation.navigate('Tabs', { screen: 'Reminders', params: {} }, { pop: true })
    );
  }, [isReady, navigation]);
  useEffect(() => {
    if (!isReady) return;
    return watchSharedFiles(() => navigation.navigate('Import', undefined, { pop: true }));
  }, [isReady, navigation]);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} />
        ))}
      </Stack.Navigator>
      <DuePrompts />
    </NavigationContainer>
  );
}
