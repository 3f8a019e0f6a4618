import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTE } from '@/constants/theme';

// Every icon asks for the palette, so they share one listener and one answer.
const paletteNow = () => PALETTE[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];
const listeners = new Set<() => void>();
let palette = paletteNow();

Appearance.addChangeListener(() => {
  palette = paletteNow();
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The theme's colours, for props that take no class. */
export const usePalette = () => useSyncExternalStore(subscribe, () => palette);
