import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Listen } from '@/types/speech-types';
import { noOnDeviceSpeech, speechFailure } from '@/utils/speech-errors';

type Recogniser = typeof import('expo-speech-recognition').ExpoSpeechRecognitionModule;

const ANDROID_13 = 33;

/**
 * A language that is certain to be recognised on the device. The library ignores its on-device flag
 * where it cannot honour it, and sends the audio to a server.
 */
async function onDeviceLanguage(recogniser: Recogniser) {
  if (!recogniser.supportsOnDeviceRecognition()) return undefined;
  // iOS answered for the phone's own language only.
  if (Platform.OS === 'ios') return getLocales()[0].languageTag;
  if (Number(Platform.Version) < ANDROID_13) return undefined;
  const { installedLocales } = await recogniser.getSupportedLocales({});
  return ['en-IN', 'en', '']
    .map((start) => installedLocales.find((tag) => tag.startsWith(start)))
    .find(Boolean);
}

export const listen: Listen = async (onHeard, signal) => {
  // Expo Go lacks the native module, and importing the library there would throw.
  const recogniser = requireOptionalNativeModule<Recogniser>('ExpoSpeechRecognition');
  const lang = recogniser && (await onDeviceLanguage(recogniser));
  if (!recogniser || !lang) throw noOnDeviceSpeech();
  if (!(await recogniser.requestMicrophonePermissionsAsync()).granted)
    throw speechFailure('not-allowed');
  if (signal.aborted) return;

  const subscriptions = [
    recogniser.addListener('result', ({ results }) => onHeard(results[0]?.transcript ?? '')),
  ];
  await new Promise<void>((ended, failed) => {
    subscriptions.push(
      recogniser.addListener('end', () => ended()),
      recogniser.addListener('error', ({ error }) =>
        error === 'aborted' ? ended() : failed(speechFailure(error))
      )
    );
    signal.addEventListener('abort', () => recogniser.abort());
    recogniser.start({ lang, requiresOnDeviceRecognition: true, interimResults: true });
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
};
