import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** For zustand's `persist`: choices that belong to this phone and not to the book. */
export const preferenceStorage = <State>() => createJSONStorage<State>(() => AsyncStorage);

const resets = new Set<() => void>();

/** Registers how a persisted store goes back to its first state. */
export const onPreferencesCleared = (reset: () => void) => void resets.add(reset);

export async function clearPreferences() {
  resets.forEach((reset) => reset());
  await AsyncStorage.clear();
}
