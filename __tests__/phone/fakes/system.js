import {
  Appearance,
  AppState,
  BackHandler,
  Linking,
  NativeModules,
  Platform,
  Share,
  useColorScheme,
} from 'react-native';
import { systemColorScheme } from 'react-native-css-interop/dist/runtime/native/appearance-observables';
import { emitter, phone } from './phone';

export const isAndroid = Platform.OS === 'android';
export const systemEvents = emitter();

/** Timers that came due in Android's background, where JavaTimerManager runs none. */
let heldTimers = null;

export function setAppState(state) {
  AppState.currentState = state;
  const due = heldTimers ?? [];
  heldTimers = isAndroid && state === 'background' ? due : null;
  systemEvents.emit('change', state);
  if (!heldTimers) due.forEach((run) => run());
}

export function setColourScheme(scheme) {
  useColorScheme.mockReturnValue(scheme);
  Appearance.getColorScheme = () => scheme;
  systemEvents.emit('appearance', { colorScheme: scheme });
  systemColorScheme.set(scheme);
}

export function installSystem() {
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (callback, ms, ...args) => {
    const run = () => callback(...args);
    // The app's clock ticks for as long as it lives, which must not keep Jest waiting.
    return setTimeout(() => (heldTimers ? heldTimers.push(run) : run()), ms).unref();
  };
  Object.defineProperty(Platform, 'Version', { value: isAndroid ? 34 : '18.0' });
  NativeModules.Networking.clearCookies = (done) => {
    phone.hasCookies = false;
    done(true);
  };
  const dialog = (action) => ({
    dismiss: async () => true,
    open: async () =>
      phone.pickedMoment
        ? { action, timestamp: phone.pickedMoment.getTime(), utcOffset: 0 }
        : { action: 'dismissedAction' },
  });
  NativeModules.RNCDatePicker = NativeModules.RNCMaterialDatePicker = dialog('dateSetAction');
  NativeModules.RNCTimePicker = NativeModules.RNCMaterialTimePicker = dialog('timeSetAction');
  AppState.currentState = 'active';
  AppState.addEventListener = Linking.addEventListener = systemEvents.addListener;
  Appearance.addChangeListener = (listener) => systemEvents.addListener('appearance', listener);
  BackHandler.exitApp = () => (phone.hasExited = true);
  Linking.openSettings = async () => void phone.links.push('settings');
  Linking.openURL = async (url) => {
    if (url.startsWith('whatsapp:') && !phone.hasWhatsApp) throw new Error('No Activity found');
    phone.links.push(url);
  };
  // ShareModule.kt resolves as soon as the chooser opens.
  Share.share = async ({ message }) => {
    if (!phone.closesShareSheet) phone.sharedTexts.push(message);
    return { action: phone.closesShareSheet && !isAndroid ? 'dismissedAction' : 'sharedAction' };
  };
}
