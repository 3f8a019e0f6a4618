import * as Contacts from 'expo-contacts';
import { Platform } from 'react-native';
import { pickContact } from '@/device/contacts';
import { listen } from '@/device/speech';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
const mockRecogniser = {};
jest.mock('expo', () => ({ requireOptionalNativeModule: () => mockRecogniser }));
jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(),
}));

function onPhone({ os, version, supports = true, installed = ['hi-IN', 'en-US'], granted = true }) {
  const listeners = {};
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Object.assign(mockRecogniser, {
    supportsOnDeviceRecognition: () => supports,
    getSupportedLocales: async () => ({ installedLocales: installed }),
    requestMicrophonePermissionsAsync: async () => ({ granted }),
    addListener: (name, listener) => ((listeners[name] = listener), { remove() {} }),
    start: jest.fn(() => {
      listeners.result({ results: [{ transcript: 'Asha' }] });
      listeners.end();
    }),
  });
  const heard = [];
  return listen((words) => heard.push(words), new AbortController().signal).then(() => heard);
}

test.each([
  [{ os: 'android', version: 33 }, 'en-US'],
  [{ os: 'ios', version: '18.0' }, 'en-GB'],
])('%j listens on the device in %s', async (phone, lang) => {
  expect(await onPhone(phone)).toEqual(['Asha']);
  expect(mockRecogniser.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang, requiresOnDeviceRecognition: true })
  );
});

test.each([
  [{ os: 'android', version: 32 }, /not available here/],
  [{ os: 'android', version: 34, installed: [] }, /not available here/],
  [{ os: 'ios', version: '18.0', supports: false }, /not available here/],
  [{ os: 'android', version: 34, granted: false }, /microphone is not allowed/],
])('%j never starts listening', async (phone, message) => {
  await expect(onPhone(phone)).rejects.toThrow(message);
  expect(mockRecogniser.start).not.toHaveBeenCalled();
});

test('refused contacts get a message and no picker', async () => {
  Contacts.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickContact()).rejects.toThrow(/Contacts are not allowed/);
  expect(Contacts.Contact.presentPicker).not.toHaveBeenCalled();
});
