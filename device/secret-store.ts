import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

/** The Android Keystore or the iOS keychain. Nothing in it moves to another phone. */
export const secretStore = {
  read: (name: string) => getItemAsync(name),
  write: (name: string, secret: string) =>
    setItemAsync(name, secret, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: (name: string) => deleteItemAsync(name),
};
