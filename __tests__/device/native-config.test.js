import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

// What `expo prebuild` would write, with every library's plugin applied. It needs no SDK.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  )
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for the permissions that features use', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'RECORD_AUDIO',
  ]);
});

test('Android neither backs up the book nor registers for push', () => {
  const [application] = manifest.application;
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test('iOS has no entitlements, and explains only the permissions that features use', () => {
  expect(ios.entitlements).toEqual({});
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /Usage|Background/.test(key))
      .sort()
  ).toEqual([
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
});

test('the phone app and the package have one version', () => {
  expect(config.version).toBe(require('../../package.json').version);
});
