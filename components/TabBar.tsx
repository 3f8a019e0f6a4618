import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { TabRoutes } from '@/types/route-types';
import { Glyph, Txt } from './kit';

const ICONS = {
  Home: 'home',
  Policies: 'documents',
  Reminders: 'notifications',
  Calculator: 'calculator',
  More: 'grid',
} as const;

interface TabProps {
  name: keyof TabRoutes;
  isChosen: boolean;
  onOpen(name: string): void;
}

const Tab = memo(function Tab({ name, isChosen, onOpen }: TabProps) {
  const colour = isChosen ? 'brand' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isChosen}
      onPress={() => onOpen(name)}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60">
      <Glyph name={isChosen ? ICONS[name] : `${ICONS[name]}-outline`} size={24} colour={colour} />
      <Txt kind="small" colour={colour} numberOfLines={1} allowFontScaling={false}>
        {name}
      </Txt>
    </Pressable>
  );
});

/** React Navigation's own bar draws every icon twice, and measures itself before the first screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const open = useCallback((name: string) => navigation.navigate(name), [navigation]);
  if (useKeyboardHeight() > 0) return null;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}>
      {state.routeNames.map((name, index) => (
        <Tab
          key={name}
          name={name as keyof TabRoutes}
          isChosen={index === state.index}
          onOpen={open}
        />
      ))}
    </View>
  );
}
